import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type DefaultValues, useForm, useWatch } from 'react-hook-form';

import { type FormModel, type FormValues, isSameContent } from '@/core/editor/form-values';
import { watchForeground } from '@/lib/device/foreground';
import type { Drafts } from '@/lib/editor/drafts';

/** What a page needs of any of its forms. */
export interface DraftState {
  unsaved: boolean;
  /** Another version was saved since the one that was typed over. */
  outdated: boolean;
  /** Goes back to what the server has. */
  discard(): void;
  /** Lets the next save replace the newer version. */
  keepMine(): void;
}

/**
 * A form whose every change is kept on the device until it is saved or discarded.
 * While nothing is typed in it, it follows `saved`, the server's version.
 */
export function useDraftForm<Values extends FormValues, Input>(
  { name, shape, rules }: FormModel<Values, Input>,
  saved: Values,
  drafts: Drafts,
) {
  const [first] = useState(() => {
    const draft = shape.safeParse(drafts.found[name]).data;
    return draft && !isSameContent(draft, saved) ? draft : saved;
  });
  const form = useForm<Values, unknown, Input>({
    resolver: zodResolver(rules),
    defaultValues: first as DefaultValues<Values>,
  });
  const values = useWatch({ control: form.control }) as Values;

  // A save's answer comes before the server's version is read again, and stands for it until then.
  const savedKey = JSON.stringify(saved);
  const [answered, setAnswered] = useState<{ over: string; values: Values }>();
  if (answered && answered.over !== savedKey) setAnswered(undefined);
  const latest = answered?.over === savedKey ? answered.values : saved;
  const unsaved = !isSameContent(values, latest);

  const last = useRef({ latest, kept: name in drafts.found });
  const reconcile = useEffectEvent(() => {
    const typed = form.getValues();
    const isTyped = ![latest, last.current.latest].some((each) => isSameContent(typed, each));
    if (isTyped) drafts.keep(name, typed);
    else if (last.current.kept) drafts.forget(name);
    const isBehind = typed.baseVersion !== latest.baseVersion || !isSameContent(typed, latest);
    if (!isTyped && isBehind) form.reset(latest);
    last.current = { latest, kept: isTyped };
  });
  const changes = JSON.stringify([values, latest]);
  useEffect(() => reconcile(), [changes]);

  // Two tabs on the same content share one stored draft, so each puts its own back as it is left.
  const navigation = useNavigation();
  const keepAgain = useEffectEvent(() => {
    if (unsaved && navigation.isFocused() && !isSameContent(values, first)) reconcile();
  });
  useEffect(() => watchForeground((inFront) => inFront || keepAgain()), []);

  const amend = (changed: Partial<Values>) => form.setValues(changed);

  return {
    control: form.control,
    getValues: form.getValues,
    values,
    latest,
    unsaved,
    outdated: unsaved && values.baseVersion !== latest.baseVersion,
    amend,
    keepMine: () => amend({ baseVersion: latest.baseVersion } as Partial<Values>),
    discard(): void {
      drafts.forget(name);
      form.reset(latest);
    },

    /** Shows the fields' errors. With none, gives what to send and the way to say that it went. */
    async check() {
      const sent = shape.parse(form.getValues());
      let input: Input | undefined;
      await form.handleSubmit((valid) => void (input = valid))();
      if (input === undefined) return undefined;

      /** Whatever was typed meanwhile stays, on top of the new version. */
      function markSaved(answer: Partial<Values>): void {
        const stored = { ...sent, ...answer };
        last.current.latest = stored;
        amend(answer);
        if (isSameContent(form.getValues(), stored)) drafts.forget(name);
        else drafts.keep(name, form.getValues());
        setAnswered({ over: savedKey, values: stored });
      }
      return { input: input as Input, markSaved };
    },
  };
}
