// It ships without types.
declare module 'nativewind/preset' {
  const preset: import('tailwindcss').Config;
  export default preset;
}
