export interface HealthApp {}
