export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export const uncapitalised = (text: string) => text.charAt(0).toLowerCase() + text.slice(1);

/** "Lawn care · Weekly". Empty parts are left out. */
export const joined = (...parts: (string | null | undefined | false)[]) => parts.filter(Boolean).join(' · ');
