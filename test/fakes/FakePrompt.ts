/** A system dialog. Its answer comes from `queuedAnswers`, else from `handler`, else from `answer`. */
export class FakePrompt<Request, Answer> {
  /** What each presentation asked about, oldest first. */
  readonly requests: Request[] = [];
  /** Answers for the next presentations, in order. */
  queuedAnswers: Answer[] = [];
  /** Runs while the dialog is open, which lasts until its result settles. */
  handler: ((request: Request) => Answer | Promise<Answer>) | null = null;
  answer: Answer;

  constructor(answer: Answer) {
    this.answer = answer;
  }

  async requestAnswer(request: Request): Promise<Answer> {
    this.requests.push(request);
    const queuedAnswer = this.queuedAnswers.shift();
    if (queuedAnswer !== undefined) return queuedAnswer;
    return this.handler ? this.handler(request) : this.answer;
  }
}
