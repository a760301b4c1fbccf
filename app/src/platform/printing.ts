export interface Printing {}
