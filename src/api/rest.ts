import type { Endpoint, EndpointInput, EndpointResponse } from "@alcove/protocol/contract";
import { WIRE_VERSION, WIRE_VERSION_HEADER } from "@alcove/protocol/version";
import axios, { AxiosError, isAxiosError } from "axios";
import { AppError } from "../errors";
import { checkAnswer, errorFromRefusal } from "./answers";

export type Rest = <E extends Endpoint>(
	endpoint: E,
	input: EndpointInput<E>,
) => Promise<EndpointResponse<E>>;

export interface Credentials {
	token(): string;
	onRefused(token: string): void;
}

interface RequestParts {
	params?: unknown;
	query?: unknown;
	body?: unknown;
}

function fillPath(path: string, params: unknown): string {
	const values = new Map(Object.entries(params ?? {}));
	return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(`${values.get(name)}`));
}

function failUnreached(error: unknown): never {
	const isTimeout = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
	throw new AppError(isTimeout ? "timeout" : "offline");
}

export function createRest(serverUrl: string, timeout: number, credentials?: Credentials): Rest {
	const http = axios.create({
		baseURL: serverUrl,
		timeout,
		headers: { [WIRE_VERSION_HEADER]: WIRE_VERSION },
		transitional: { clarifyTimeoutError: true },
		validateStatus: null,
	});

	return async <E extends Endpoint>(endpoint: E, input: EndpointInput<E>) => {
		const { params, query, body }: RequestParts = input;
		const token = endpoint.anonymous ? undefined : credentials?.token();
		const response = await http
			.request({
				method: endpoint.method,
				url: fillPath(endpoint.path, params),
				params: query,
				// Android can't send a PUT or POST without a body.
				data: endpoint.method === "GET" ? undefined : (body ?? {}),
				headers: { Authorization: token && `Bearer ${token}` },
			})
			.catch(failUnreached);
		if (response.status < 300) return checkAnswer<E["response"]>(endpoint.response, response.data);

		const error = errorFromRefusal(response.data);
		if (token && error.code === "unauthorized") credentials?.onRefused(token);
		throw error;
	};
}
