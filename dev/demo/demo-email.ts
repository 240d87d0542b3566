export const DEMO_EMAIL = 'demo@cytally.example';
