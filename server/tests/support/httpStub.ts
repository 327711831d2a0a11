import {HttpStub} from '../../../dev/testing/production/HttpStub';

/** Gives each test a listening stub that answers 404 until `setResponse` is called. */
export function setUpHttpStub() {
  const stub = new HttpStub(async () => ({status: 404, body: ''}));

  function setResponse(status: number, body: string | object, headers = {}) {
    stub.handleRequest = async () => ({
      status,
      headers,
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
  }

  beforeEach(async () => {
    stub.setMode('healthy');
    setResponse(404, '');
    await stub.startListening();
  });
  afterEach(() => stub.stopListening());

  return {stub, setResponse};
}
