name: dotori

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in deploy/.env}
    ports: ['80:80', '443:443']
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  api:
    build: ../apps/api
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://dotori:${POSTGRES_PASSWORD}@database/dotori
      PUBLIC_URL: https://${DOMAIN}
      METRICS_ADDRESS: 0.0.0.0:9090
      TRUSTED_PROXY_COUNT: '1'
    extra_hosts: ['host.docker.internal:host-gateway']
    volumes:
      - storage:/var/lib/dotori
    depends_on:
      database:
        condition: service_healthy
    # Longer than SHUTDOWN_TIMEOUT_SECONDS, so that the API drains before it is killed.
    stop_grace_period: 30s

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: dotori
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in deploy/.env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, dotori]
      interval: 5s

  # Runs only on request: docker compose run --rm maintenance ./backup /backups/today
  maintenance:
    image: postgres:15
    profiles: [maintenance]
    working_dir: /deploy
    environment:
      DATABASE_URL: postgres://dotori:${POSTGRES_PASSWORD}@database/dotori
      STORAGE_DIRECTORY: /var/lib/dotori
    volumes:
      - .:/deploy:ro
      - ./backups:/backups
      - storage:/var/lib/dotori
    depends_on:
      database:
        condition: service_healthy

volumes:
  certificates:
  database:
  storage:
