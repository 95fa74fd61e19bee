import NetInfo from '@react-native-community/netinfo';

// Its reachability probe would call a third party's server; the system's own answer is enough.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function isOnline(): Promise<boolean> {
    return (await NetInfo.fetch()).isConnected !== false;
}

export function onReconnect(listener: () => void): () => void {
    let wasOffline = false;
    return NetInfo.addEventListener(({ isConnected }) => {
        if (wasOffline && isConnected) {
            listener();
        }
        wasOffline = isConnected === false;
    });
}
