id: tour-1291408
region: seoul
lat: 37.577651
lng: 126.990231
address: 서울특별시 종로구 율곡로 99
importance: 3
startDate: '2026-04-16'
endDate: '2026-05-31'
texts:
  ko:
    name: 창덕궁 달빛기행
    description: 낮 관람객이 모두 돌아간 뒤, 청사초롱을 들고 세계유산 창덕궁에 들어섭니다. 해설사를 따라 은은하게 불 밝힌 전각과 후원의 연못을 지나며 왕실 이야기를 듣고 전통 공연도 감상합니다. 2010년부터 이어진 행사로, 회차마다 인원이 정해져 있고 인기가 높아 미리 예매해야 합니다.
  en:
    name: Changdeokgung Moonlight Tour
    description: After the daytime visitors have gone, you enter Changdeokgung Palace, a World Heritage site, carrying a silk lantern. A guide tells stories of the royal family while leading the way past softly lit halls and garden ponds, with a pause for traditional performances. Running since 2010, the tour takes limited numbers and is very popular, so book ahead.
  ja:
    name: 昌徳宮月灯り紀行
    description: 昼の見学者が帰ったあと、絹の提灯を手に世界遺産の昌徳宮へ入ります。解説員から王室の物語を聞きながら、ほのかに照らされた殿閣や後苑の池を巡り、伝統芸能も鑑賞します。2010年から続く催しで、各回に定員があり人気も高いため、事前の予約が必要です。
  zh-Hans:
    name: 昌德宫月光之旅
    description: 白天的游客散去后，手提纱灯走进世界遗产昌德宫。跟随讲解员经过灯光柔和的殿阁与后苑池塘，一路听王室故事，还能欣赏传统演出。这项活动始于2010年，每场人数有限，又十分热门，需要提前订票。
  es:
    name: Paseo a la Luz de la Luna en Changdeokgung
    description: Cuando se van los visitantes del día, usted entra con un farol de seda en el palacio Changdeokgung, Patrimonio Mundial. Un guía cuenta historias de la familia real entre salones y estanques tenuemente iluminados, con una pausa para actuaciones tradicionales. La visita existe desde 2010, tiene cupo limitado y mucha demanda, por lo que hay que reservar.
  pt:
    name: Passeio ao Luar em Changdeokgung
    description: Depois que os visitantes do dia vão embora, você entra com uma lanterna de seda no palácio Changdeokgung, Patrimônio Mundial. Um guia conta histórias da família real entre salões e lagos suavemente iluminados, com uma pausa para apresentações tradicionais. O passeio existe desde 2010, tem vagas limitadas e é muito procurado, por isso reserve antes.
  vi:
    name: Dạo cung Changdeokgung dưới trăng
    description: Khi khách ban ngày đã về hết, bạn cầm đèn lồng lụa bước vào cung Changdeokgung, Di sản Thế giới. Hướng dẫn viên kể chuyện hoàng gia trên lối qua những điện các và ao vườn sáng dịu, rồi dừng chân xem biểu diễn truyền thống. Chương trình có từ năm 2010, giới hạn số người và rất đắt khách, nên cần đặt vé trước.
  th:
    name: ทัวร์แสงจันทร์พระราชวังชังด็อกกุง
    description: เมื่อผู้ชมรอบกลางวันกลับหมดแล้ว ผู้ร่วมงานจะถือโคมผ้าไหมเข้าสู่พระราชวังชังด็อกกุงซึ่งเป็นมรดกโลก มัคคุเทศก์เล่าเรื่องราชวงศ์พลางพาเดินผ่านตำหนักและสระน้ำในอุทยานใต้แสงนวล พร้อมแวะชมการแสดงดั้งเดิม งานนี้จัดมาตั้งแต่ ค.ศ. 2010 รับจำนวนจำกัดและเป็นที่นิยมมาก จึงต้องจองล่วงหน้า
  id:
    name: Tur Cahaya Bulan Changdeokgung
    description: Setelah pengunjung siang pulang, Anda memasuki Istana Changdeokgung, situs Warisan Dunia, sambil membawa lentera sutra. Pemandu menuturkan kisah keluarga raja di antara balairung dan kolam taman yang bercahaya lembut, diselingi pertunjukan tradisional. Tur yang berjalan sejak 2010 ini berkuota terbatas dan sangat diminati, jadi pesanlah lebih dahulu.
