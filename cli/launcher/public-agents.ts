import http from 'node:http';
import https from 'node:https';

import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

/**
 * Agents that refuse to connect to a private address unless its `host` or `host:port` is allowed. The check is made on
 * each connection, after the name is resolved, so it covers every redirect and a name that points inward.
 */
export function createPublicAgents(allowedHosts: readonly string[]) {
    function exempting<Agent extends http.Agent>(agent: Agent, unfiltered: http.Agent): Agent {
        const connectFiltered = agent.createConnection.bind(agent);
        agent.createConnection = (options, onCreated) => {
            const isAllowed = [`${options.host}`, `${options.host}:${options.port}`].some((host) =>
                allowedHosts.includes(host),
            );
            return isAllowed ? unfiltered.createConnection(options, onCreated) : connectFiltered(options, onCreated);
        };
        return agent;
    }

    return {
        httpAgent: exempting(new RequestFilteringHttpAgent({ keepAlive: true }), new http.Agent()),
        httpsAgent: exempting(new RequestFilteringHttpsAgent({ keepAlive: true }), new https.Agent()),
    };
}
