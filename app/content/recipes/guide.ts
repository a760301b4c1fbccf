/** The date (YYYY-MM-DD) on which a dietitian signed the guide off, or null while none has. */
export const RECIPE_GUIDE_REVIEWED_ON: string | null = null;
