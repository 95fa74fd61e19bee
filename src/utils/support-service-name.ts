const OWN_SPELLINGS: Record<string, string> = {
    paypal: 'PayPal',
    buymeacoffee: 'Buy Me a Coffee',
    subscribestar: 'SubscribeStar',
    gofundme: 'GoFundMe',
    opencollective: 'Open Collective',
    cashapp: 'Cash App',
    apoiase: 'Apoia.se',
    github: 'GitHub',
};

export function supportServiceName(kind: string): string {
    return OWN_SPELLINGS[kind] ?? kind.charAt(0).toUpperCase() + kind.slice(1);
}
