/** The environment variables that `envPrefix` in vite.config.mts exposes. */
interface ImportMeta {
  readonly env: { readonly EMULATOR_PORT_OFFSET?: string };
}
