// Words that phrase a question about tasks, and so say nothing about which tasks it means.

export const ENGLISH_STOP_WORDS = new Set(
  `a about after ago all am an and any anything are as at average be been before between blocked
  blocking busiest but by can category compare compared complete completed could count day days did
  didn do does doing don done due during each everything far finish finished first focus focused for
  from get give go going got had has have haven help high hours how if in is isn it its last late
  least left life list ll log logged logs long low many may me medium minutes miss missed more most
  much my need next no not now of on open or our out over overdue per please priority productive
  progress re related remaining scheduled session sessions should show since so spend spent start
  status still study summarise summarize summary tagged task tasks tell than that the their them
  there these they things this those through time to total until up urgent ve versus vs waiting was
  we were what when where which who why will with work worked working would yet you your`.split(
    /\s+/,
  ),
);

/** Longer words come first, so that they match before their parts. */
export const CHINESE_STOP_WORD_PATTERN = new RegExp(
  `高优先级 中优先级 低优先级 优先级 怎么样 为什么 有没有 接下来 告诉我 未完成 已完成 是不是
  多少 多久 多长 哪些 哪个 哪天 什么 怎么 如何 任务 事情 完成 逾期 过期 到期 截止 专注 时间 时候
  分钟 小时 进展 进度 情况 状态 关于 有关 相关 一共 总共 一下 还有 还剩 没有 已经 现在 目前 应该
  需要 可以 帮我 给我 列出 相比 对比 以来 至今 最多 工作 学习 生活 阻塞 几个 几项 几次 我们 请问
  之前 之后 以前 以后 我 你 的 了 吗 呢 吧 是 有 在 和 与 还 都 被 做 要 先 没`
    .split(/\s+/)
    .join("|"),
  "g",
);
