export const NEW_INSTALL = { key: 'new', label: 'New install' };

export const TEST_LOGINS = [
  {
    key: 'tanuki',
    label: 'Reader Tanuki',
    id: '00000000-0000-4000-8000-000000000001',
    token: 'test-login-tanuki',
    nickname: 'Tanuki',
    role: 'reader',
  },
  {
    key: 'kappa',
    label: 'Reader Kappa',
    id: '00000000-0000-4000-8000-000000000002',
    token: 'test-login-kappa',
    nickname: 'Kappa',
    role: 'reader',
  },
  {
    key: 'operator',
    label: 'Operator',
    id: '00000000-0000-4000-8000-000000000003',
    token: 'test-login-operator',
    nickname: 'Kitsune',
    role: 'operator',
  },
];
