/** The dev entry's fakes, available to code that runs in the page. */
declare const fakeServices: import('@/test/fakes/createFakeServices').FakeServices;
