export interface BundledFiles {}
