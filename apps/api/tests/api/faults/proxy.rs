use std::io;
use std::net::SocketAddr;

use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use tokio_util::task::AbortOnDropHandle;
use url::Url;

#[derive(Clone, Copy, PartialEq)]
pub enum ProxyMode {
    Forward,
    /// Keeps connections open and passes no data.
    Stall,
    /// Resets every open and new connection.
    Reset,
}

/// A TCP proxy on loopback, through which a test cuts the server off from a service that keeps running.
pub struct Proxy {
    /// The service's URL, with the proxy's address.
    pub url: String,
    mode: watch::Sender<ProxyMode>,
    _accept_task: AbortOnDropHandle<()>,
}

impl Proxy {
    pub async fn start(service_url: &str, default_port: u16) -> Self {
        let mut url = Url::parse(service_url).unwrap();
        let service_addresses = url
            .socket_addrs(|| Some(default_port))
            .expect("the service's URL names no TCP host");
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();

        let (mode, receiver) = watch::channel(ProxyMode::Forward);
        let accept_task = tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(relay_connection(
                    client,
                    service_addresses.clone(),
                    receiver.clone(),
                ));
            }
        });
        Self {
            url: url.into(),
            mode,
            _accept_task: AbortOnDropHandle::new(accept_task),
        }
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.mode.send_replace(mode);
    }
}

async fn relay_connection(
    mut client: TcpStream,
    service_addresses: Vec<SocketAddr>,
    mut mode: watch::Receiver<ProxyMode>,
) -> io::Result<()> {
    let mut service = TcpStream::connect(service_addresses.as_slice()).await?;
    client.set_nodelay(true)?;
    service.set_nodelay(true)?;
    {
        let mut transfer = Box::pin(tokio::io::copy_bidirectional(&mut client, &mut service));
        loop {
            let current_mode = *mode.borrow_and_update();
            if current_mode == ProxyMode::Reset {
                break;
            }
            tokio::select! {
                biased;
                change = mode.changed() => change.map_err(io::Error::other)?,
                result = &mut transfer, if current_mode == ProxyMode::Forward => return result.map(drop),
            }
        }
    }
    client.set_zero_linger()
}
