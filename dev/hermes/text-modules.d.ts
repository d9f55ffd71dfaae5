/** `runScript` inlines such a file as text. */
declare module '*.data' {
  const text: string;
  export default text;
}
