/** POTLI_LONG_RUN=1 selects the long model-based and SIGKILL runs. */
export const IS_LONG_RUN = process.env.POTLI_LONG_RUN === '1';
