/* Named here, since the dev entry is bundled from its own folder. */
@config './tailwind.config.ts';

@tailwind base;
@tailwind components;
@tailwind utilities;
