FROM rust:1.95-bookworm AS build
WORKDIR /source
COPY . .
RUN --mount=type=cache,target=/usr/local/cargo/registry \
    --mount=type=cache,target=/source/target \
    cargo build --release --locked && cp target/release/dotori-api /usr/local/bin/

FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates curl libpq5 \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --system --uid 10001 dotori \
    && install --directory --owner dotori /var/lib/dotori
COPY --from=build /usr/local/bin/dotori-api /usr/local/bin/
USER dotori
ENV BIND_ADDRESS=0.0.0.0:8080 STORAGE_DIRECTORY=/var/lib/dotori
VOLUME /var/lib/dotori
EXPOSE 8080
HEALTHCHECK CMD ["curl", "--fail", "--silent", "http://127.0.0.1:8080/health/ready"]
ENTRYPOINT ["dotori-api"]
