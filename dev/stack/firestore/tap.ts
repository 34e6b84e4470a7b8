import { basename } from 'node:path/posix';
import { grpc } from 'google-gax';
import { indexComplaint } from './indexes';
import { createMeter, type Meter } from './meter';
import { queryShapeOf, type WireReply, type WireRequest } from './wire';

const refusing =
  (details: string): grpc.Interceptor =>
  (options, nextCall) =>
    new grpc.InterceptingCall(nextCall(options), {
      start: (metadata, _, next) =>
        next(metadata, {
          // Passed on without content, so that the stream runs on to its status.
          onReceiveMessage: (_reply, pass) => pass({}),
          onReceiveStatus: (status, pass) =>
            pass({ ...status, code: grpc.status.FAILED_PRECONDITION, details }),
        }),
    });

const metering =
  (meter: Meter, request: WireRequest): grpc.Interceptor =>
  (options, nextCall) => {
    const bill = meter.open(basename(options.method_definition.path), request);
    return new grpc.InterceptingCall(nextCall(options), {
      start: (metadata, _, next) =>
        next(metadata, {
          // A call that fails has null for its reply.
          onReceiveMessage(reply: WireReply | null, pass) {
            if (reply) bill(reply);
            pass(reply);
          },
        }),
    });
  };

interface Invocation {
  argument?: WireRequest;
  callOptions: grpc.CallOptions;
}

/**
 * Settings for an Admin SDK client that add what the emulator leaves out: a query without its index
 * is refused, and reads and writes are counted as they would be billed.
 */
export function tapFirestore() {
  const meter = createMeter();
  const intercept = (invocation: Invocation): Invocation => {
    const { argument: request = {}, callOptions } = invocation;
    const query = queryShapeOf(request);
    const complaint = query && indexComplaint(query);
    const interceptor = complaint ? refusing(complaint) : metering(meter, request);
    return { ...invocation, callOptions: { ...callOptions, interceptors: [interceptor] } };
  };
  return { meter, settings: { 'grpc.callInvocationTransformer': intercept } };
}
