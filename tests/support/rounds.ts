/** How many random cases or rounds to run: all of them, or a tenth in the quick test. */
export const rounds = (all) => (process.env.QUICK ? Math.ceil(all / 10) : all);
