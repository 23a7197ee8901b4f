use std::sync::Arc;

use futures_util::stream::{self, BoxStream};
use futures_util::{Stream, StreamExt, TryFutureExt};

use super::parser::{GeneratedPage, PageParser};
use super::task::PageTask;
use crate::inference::chat::{ChatStream, stream_chat};
use crate::limits::STORY_PAGE_MAX_COUNT;
use crate::state::AppState;
use crate::stories::fault::Fault;

type PageResult = Result<GeneratedPage, Fault>;

/// Yields a task's pages in order, each one validated and judged safe. At the first unusable page
/// it requests the remaining pages once more, given those that it has yielded.
pub struct PageGenerator {
    state: Arc<AppState>,
    task: PageTask,
    pages: BoxStream<'static, PageResult>,
    has_regenerated: bool,
}

impl PageGenerator {
    pub fn new(state: &Arc<AppState>, task: PageTask) -> Self {
        Self {
            pages: stream_checked_pages(Arc::clone(state), task.clone(), None),
            state: Arc::clone(state),
            task,
            has_regenerated: false,
        }
    }

    /// Call it at most once for each page of the task.
    pub async fn next_page(&mut self) -> PageResult {
        loop {
            match self
                .pages
                .next()
                .await
                .unwrap_or(Err(Fault::WrongPageCount))
            {
                Ok(page) => {
                    self.task.advance(&page);
                    return Ok(page);
                }
                Err(fault) => {
                    tracing::warn!(story_id = %self.task.story.id, %fault, "page generation failed");
                    if self.has_regenerated || !fault.allows_regeneration() {
                        return Err(fault);
                    }
                    self.has_regenerated = true;
                    self.pages = stream_checked_pages(
                        Arc::clone(&self.state),
                        self.task.clone(),
                        Some(fault),
                    );
                }
            }
        }
    }

    pub async fn collect_pages(mut self) -> Result<Vec<GeneratedPage>, Fault> {
        let mut pages = Vec::new();
        while self.task.page_count > 0 {
            pages.push(self.next_page().await?);
        }
        Ok(pages)
    }
}

/// `buffered` keeps reading the reply while checks run, and yields results in page order, so a
/// fault never overtakes the good pages before it.
fn stream_checked_pages(
    state: Arc<AppState>,
    task: PageTask,
    previous_fault: Option<Fault>,
) -> BoxStream<'static, PageResult> {
    let mut rules = task.build_rules();
    request_pages(Arc::clone(&state), task, previous_fault)
        .try_flatten_stream()
        .map(move |result| {
            if let Ok(page) = &result {
                rules.add_character_names(page);
            }
            let (state, rules) = (Arc::clone(&state), rules.clone());
            async move {
                let page = result?;
                rules.check_page(&state.inference, &page).await?;
                Ok(page)
            }
        })
        .buffered(STORY_PAGE_MAX_COUNT)
        .boxed()
}

async fn request_pages(
    state: Arc<AppState>,
    task: PageTask,
    previous_fault: Option<Fault>,
) -> Result<impl Stream<Item = PageResult>, Fault> {
    let system_prompt = task.build_system_prompt();
    let request = task.build_request(&system_prompt, previous_fault);
    let reply = stream_chat(&state.inference.text, &request).await?;
    let parser = PageParser::new(task.page_count, task.expects_header());
    Ok(parse_pages(reply, parser))
}

fn parse_pages(reply: ChatStream, parser: PageParser) -> impl Stream<Item = PageResult> {
    stream::unfold(Some((reply, parser)), |open_reply| async {
        let (mut reply, mut parser) = open_reply?;
        let last_results = match reply.read_more().await {
            Ok(true) => {
                let pages = parser.parse_prefix(reply.json_prefix());
                return Some((pages.into_iter().map(Ok).collect(), Some((reply, parser))));
            }
            Ok(false) => reply
                .parse_reply()
                .map(|whole_reply| parser.finish(&whole_reply)),
            Err(error) => Err(error),
        };
        Some((
            last_results.unwrap_or_else(|error| vec![Err(error.into())]),
            None,
        ))
    })
    .flat_map(stream::iter)
}
