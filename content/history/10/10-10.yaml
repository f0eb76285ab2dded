- id: 1932-yi-bong-chang-executed
  year: 1932
  calendar: gregorian
  placeIds: [tour-127643]
  source:
    dataset: kowiki-article
    reference: 이봉창
  texts:
    ko:
      title: 이봉창 순국
      summary: 그해 1월 도쿄에서 일본 천황의 행렬에 수류탄을 던진 이봉창이 일본의 형무소에서 처형되었습니다. 유해는 1946년 고국으로 돌아와, 그가 자란 동네의 효창공원에 묻혔습니다.
    en:
      title: Lee Bong-chang is executed
      summary: Independence activist Lee Bong-chang was executed in Tokyo for throwing a grenade at the Japanese emperor's procession that January. His remains came home in 1946 and lie in Hyochang Park, in the neighbourhood where he grew up.
    ja:
      title: 李奉昌の処刑
      summary: 同年一月に天皇の車列へ手りゅう弾を投げた独立運動家の李奉昌が、東京で処刑されました。遺骨は1946年に帰国し、育った町にある孝昌公園に葬られました。
    zh-Hans:
      title: 李奉昌就义
      summary: 当年一月向日本天皇车队投掷手榴弹的独立运动家李奉昌在东京被处死。遗骸1946年归国，安葬在他长大的街区里的孝昌公园。
    es:
      title: Ejecutan a Lee Bong-chang
      summary: El independentista Lee Bong-chang fue ejecutado en Tokio por lanzar en enero una granada al cortejo del emperador japonés. Repatriado en 1946, yace en el parque Hyochang, en el barrio donde creció.
    pt:
      title: Lee Bong-chang é executado
      summary: O independentista Lee Bong-chang foi executado em Tóquio por lançar, em janeiro, uma granada no cortejo do imperador japonês. Repatriado em 1946, jaz no parque Hyochang, no bairro onde cresceu.
    vi:
      title: Lee Bong-chang bị hành quyết
      summary: Nhà hoạt động độc lập Lee Bong-chang bị xử tử ở Tokyo vì ném lựu đạn vào đoàn xe Nhật hoàng hồi tháng 1. Hài cốt ông về nước năm 1946, an nghỉ ở công viên Hyochang nơi ông lớn lên.
    th:
      title: อีบงชังถูกประหาร
      summary: อีบงชัง นักสู้เพื่อเอกราช ถูกประหารที่โตเกียวฐานขว้างระเบิดใส่ขบวนจักรพรรดิญี่ปุ่นเมื่อเดือนมกราคม อัฐิกลับมาใน ค.ศ. 1946 และฝังที่สวนฮโยชังในย่านที่เขาเติบโต
    id:
      title: Lee Bong-chang dieksekusi
      summary: Pejuang kemerdekaan Lee Bong-chang dieksekusi di Tokyo karena melempar granat ke iringan kaisar Jepang pada Januari. Jenazahnya dipulangkan pada 1946 dan dimakamkan di Taman Hyochang, di lingkungan tempat ia dibesarkan.
