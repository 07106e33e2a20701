declare module '*.css';

declare module '*.ttf' {
  const uri: string;
  export default uri;
}

interface NodeRequire {
  /** Metro's import of every file in `directory`. */
  context<Module>(directory: string): (relativePath: string) => Module;
}
