- id: 2011-mudeungsan-summit-opened
  year: 2011
  calendar: gregorian
  placeIds: [tour-127575]
  source:
    dataset: kowiki-article
    reference: 무등산
  texts:
    ko:
      title: '45년 만에 열린 무등산 정상'
      summary: '1966년 군부대가 들어선 뒤 막혀 있던 무등산 정상부가 하루 동안 시민에게 열렸습니다. 광주 사람들은 줄지어 올라 돌기둥 봉우리를 가까이에서 보았고, 산은 2년 뒤 국립공원이 되었습니다.'
    en:
      title: Mudeungsan's summit opens after 45 years
      summary: The summit area of Mudeungsan, closed since a military base was placed there in 1966, was opened to the public for a day. The people of Gwangju queued to see its peaks of stone columns, and the mountain became a national park two years later.
    ja:
      title: 無等山の山頂が45年ぶりに開放
      summary: '1966年に軍の基地が置かれてから閉ざされていた無等山の山頂部が、一日だけ開放されました。光州の人々は列をなして石柱の峰を見に登り、山は2年後に国立公園となりました。'
    zh-Hans:
      title: 无等山山顶时隔四十五年开放
      summary: 自1966年驻军以来一直封闭的无等山山顶向公众开放一天。光州市民排队登山，近观石柱林立的山峰，两年后这里成为国立公园。
    es:
      title: La cima de Mudeungsan abre tras 45 años
      summary: La cumbre de Mudeungsan, cerrada desde que se instaló una base militar en 1966, se abrió al público por un día. Los habitantes de Gwangju hicieron cola para ver sus picos de columnas de piedra, y dos años después el monte fue parque nacional.
    pt:
      title: O cume de Mudeungsan abre após 45 anos
      summary: O cume de Mudeungsan, fechado desde a instalação de uma base militar em 1966, foi aberto ao público por um dia. O povo de Gwangju fez fila para ver seus picos de colunas de pedra, e dois anos depois o monte virou parque nacional.
    vi:
      title: Đỉnh Mudeungsan mở lại sau 45 năm
      summary: Khu đỉnh núi Mudeungsan, bị đóng từ khi có căn cứ quân sự năm 1966, được mở cho công chúng trong một ngày. Người Gwangju nối nhau lên ngắm các đỉnh cột đá, và hai năm sau núi trở thành vườn quốc gia.
    th:
      title: ยอดเขามูดึงซันเปิดหลังปิด 45 ปี
      summary: ยอดเขามูดึงซันซึ่งปิดมาตั้งแต่ตั้งฐานทัพใน ค.ศ. 1966 เปิดให้ประชาชนขึ้นได้หนึ่งวัน ชาวควังจูต่อแถวขึ้นชมยอดเสาหิน และภูเขานี้ได้เป็นอุทยานแห่งชาติในสองปีต่อมา
    id:
      title: Puncak Mudeungsan dibuka setelah 45 tahun
      summary: Kawasan puncak Mudeungsan, yang tertutup sejak pangkalan militer didirikan pada 1966, dibuka untuk umum selama sehari. Warga Gwangju mengantre untuk melihat puncak bertiang batunya, dan gunung ini menjadi taman nasional dua tahun kemudian.
