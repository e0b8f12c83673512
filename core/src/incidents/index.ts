export * from './report';
export * from './triage';
