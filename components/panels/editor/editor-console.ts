import { addEditorTexts } from '@/lib/editor/texts';

import { LessonFormPanel } from './catalogue/LessonFormPanel';
import { LessonsPanel } from './catalogue/LessonsPanel';
import { SubjectFormPanel } from './catalogue/SubjectFormPanel';
import { SubjectsPanel } from './catalogue/SubjectsPanel';
import { ExerciseFormPanel } from './exercises/ExerciseFormPanel';
import { ExercisesPanel } from './exercises/ExercisesPanel';
import { HandoutFormPanel } from './handouts/HandoutFormPanel';
import { HandoutListPanel } from './handouts/HandoutListPanel';
import { ReportsPanel } from './queues/ReportsPanel';
import { ReviewPanel } from './queues/ReviewPanel';
import { VerifyPanel } from './queues/VerifyPanel';
import { ConsoleHomePanel } from './shell/ConsoleHomePanel';
import { ConsoleShell } from './shell/ConsoleShell';

export function openConsole() {
  addEditorTexts();
  return {
    ConsoleShell,
    ConsoleHomePanel,
    SubjectsPanel,
    SubjectFormPanel,
    LessonsPanel,
    LessonFormPanel,
    ExercisesPanel,
    ExerciseFormPanel,
    VerifyPanel,
    ReviewPanel,
    HandoutListPanel,
    HandoutFormPanel,
    ReportsPanel,
  };
}
