use ruri_dev::api_client::ApiResponse;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use crate::support::TestServer;

const MIB: usize = 1024 * 1024;
const WEBP: &[u8] = b"RIFF\x10\0\0\0WEBPVP8L 0123456789";
const MP4: &[u8] = b"\0\0\0\x20ftypisom\0\0\x02\0isomiso2";

fn create_glb(document: &str) -> Vec<u8> {
    let length = document.len() as u32;
    let words = [
        *b"glTF",
        2u32.to_le_bytes(),
        (20 + length).to_le_bytes(),
        length.to_le_bytes(),
        *b"JSON",
    ];
    [words.as_flattened(), document.as_bytes()].concat()
}

async fn upload_media(server: &TestServer, kind: &str, content: Vec<u8>) -> ApiResponse {
    let operator = server.sign_in_default_operator().await;
    operator
        .post_file(&format!("/operator/uploads/media?kind={kind}"), content)
        .await
}

/// Sends a request that never completes, and returns the response that arrives regardless.
async fn send_incomplete_upload(
    server: &TestServer,
    target: &str,
    length_header: &str,
    body: &[u8],
) -> String {
    let operator = server.sign_in_default_operator().await;
    let mut stream = TcpStream::connect(operator.base_url.trim_start_matches("http://"))
        .await
        .unwrap();
    let token = operator.token.unwrap();
    let head = format!(
        "POST /operator/uploads/{target} HTTP/1.1\r\nhost: localhost\r\nconnection: close\r\nauthorization: Bearer {token}\r\n{length_header}\r\n\r\n"
    );
    stream
        .write_all(&[head.as_bytes(), body].concat())
        .await
        .unwrap();
    let mut response = String::new();
    stream.read_to_string(&mut response).await.unwrap();
    response
}

#[tokio::test]
async fn serves_upload_with_type_of_its_content() {
    let server = TestServer::start().await;
    for (kind, content, expected_type) in [
        ("image", WEBP.to_vec(), "image/webp"),
        ("video", MP4.to_vec(), "video/mp4"),
        ("glb", create_glb("{}"), "model/gltf-binary"),
    ] {
        let upload = upload_media(&server, kind, content).await.expect_success();
        let media = server
            .anonymous
            .get(&format!("/media/{}", upload["key"].as_str().unwrap()))
            .await
            .expect_success();
        let download = server.anonymous.get(media["url"].as_str().unwrap()).await;
        assert_eq!(download.headers["content-type"], expected_type);
    }
}

#[tokio::test]
async fn accepts_glb_with_embedded_resources() {
    let server = TestServer::start().await;
    let glb = create_glb(r#"{"buffers":[{"byteLength":0}],"images":[{"uri":"data:,"}]}"#);
    assert_eq!(upload_media(&server, "glb", glb).await.status, 201);
}

#[tokio::test]
async fn accepts_upload_above_json_limit() {
    let server = TestServer::start().await;
    let upload = upload_media(&server, "image", [WEBP, &vec![0; 3 * MIB]].concat()).await;
    assert_eq!(upload.status, 201);
}

#[tokio::test]
async fn refuses_content_of_another_format() {
    let server = TestServer::start().await;
    let glb = create_glb("{}  ");
    for (kind, content) in [
        ("image", Vec::new()),
        (
            "image",
            b"<svg xmlns='http://www.w3.org/2000/svg'/>".to_vec(),
        ),
        ("image", MP4.to_vec()),
        ("video", b"\0\0\0\x18ftypheic\0\0\0\0mif1heic".to_vec()),
        ("glb", glb[..glb.len() - 1].to_vec()),
        ("glb", create_glb(r#"{"images":[{"uri":"texture.png"}]}"#)),
    ] {
        upload_media(&server, kind, content)
            .await
            .expect_problem(422, "unsupported_media");
    }
}

#[tokio::test]
async fn names_unknown_kind() {
    let server = TestServer::start().await;
    upload_media(&server, "document", Vec::new())
        .await
        .expect_invalid_field("kind");
}

#[tokio::test]
async fn refuses_declared_length_above_limit_before_the_body() {
    let server = TestServer::start().await;
    for (target, limit_name, max_mib) in [
        ("media?kind=image", "FILE_LIMIT", 50),
        ("media?kind=video", "VIDEO_LIMIT", 500),
        ("postcodes", "FILE_LIMIT", 50),
    ] {
        let header = format!("content-length: {}", max_mib * MIB + 1);
        let response = send_incomplete_upload(&server, target, &header, &[]).await;
        assert!(
            response.contains(&format!("file exceeds {limit_name} of {max_mib} MiB")),
            "{response}"
        );
    }
}

#[tokio::test]
async fn refuses_chunked_body_when_it_passes_limit() {
    let server = TestServer::start().await;
    let length = 50 * MIB + 1;
    let body = [format!("{length:x}\r\n").into_bytes(), vec![0; length]].concat();
    let response = send_incomplete_upload(
        &server,
        "media?kind=image",
        "transfer-encoding: chunked",
        &body,
    )
    .await;
    assert!(response.starts_with("HTTP/1.1 413"), "{response}");
}
