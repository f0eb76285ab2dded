id: tour-525292
region: chungnam
lat: 36.19545
lng: 127.105591
address: 충청남도 논산시 관촉동
importance: 2
startDate: '2026-03-26'
endDate: '2026-03-29'
texts:
  ko:
    name: 논산딸기축제
    description: 한국에서 가장 널리 재배되는 딸기 품종인 설향은 논산에서 태어났습니다. 비닐하우스가 들판을 덮은 이 고장에서는 봄마다 농가들이 갓 딴 딸기를 들고 축제장에 모입니다. 여러 품종을 맛보고 딸기로 만든 간식과 체험, 공연을 즐길 수 있습니다. 과육이 무르니 산 딸기는 그날 드시는 편이 좋습니다.
  en:
    name: Nonsan Strawberry Festival
    description: Seolhyang, the most widely grown strawberry in Korea, was bred in Nonsan, where greenhouses cover the plain. Every spring the growers bring freshly picked fruit to the festival grounds. Sample different varieties, then move on to strawberry treats, hands-on activities and stage shows. The berries are soft, so eat what you buy on the same day.
  ja:
    name: 論山いちご祭り
    description: 韓国で最も広く栽培されるいちご、雪香は論山で生まれました。ビニールハウスが平野を覆うこの町では、毎年春、農家が摘みたての実を会場に持ち寄ります。品種を食べ比べ、いちごのお菓子や体験、公演を楽しめます。果肉が柔らかいので、買ったいちごはその日のうちにどうぞ。
  zh-Hans:
    name: 论山草莓节
    description: 韩国种植最广的草莓品种雪香，就诞生在大棚遍野的论山。每年春天，果农带着刚摘的草莓聚到会场。可以品尝不同品种，再享用草莓点心，参加体验、观看演出。草莓果肉娇嫩，买下后最好当天吃完。
  es:
    name: Festival de la Fresa de Nonsan
    description: La seolhyang, la fresa más cultivada de Corea, se creó en Nonsan, donde los invernaderos cubren la llanura. Cada primavera, los agricultores llevan al recinto la fruta recién recogida. Pruebe distintas variedades y siga con dulces de fresa, talleres y espectáculos. La pulpa es delicada, así que conviene comer lo comprado el mismo día.
  pt:
    name: Festival do Morango de Nonsan
    description: O seolhyang, morango mais cultivado da Coreia, foi criado em Nonsan, onde as estufas cobrem a planície. Toda primavera, os produtores levam à festa a fruta recém-colhida. Prove diferentes variedades e siga para os doces de morango, as oficinas e os shows. A polpa é delicada, por isso coma no mesmo dia o que comprar.
  vi:
    name: Lễ hội dâu tây Nonsan
    description: Seolhyang, giống dâu tây được trồng nhiều nhất Hàn Quốc, ra đời ở Nonsan, nơi nhà kính phủ kín cánh đồng. Mỗi mùa xuân, nông dân mang dâu vừa hái đến hội. Bạn có thể nếm nhiều giống, rồi thưởng thức bánh trái từ dâu, dự trải nghiệm và xem biểu diễn. Quả rất mềm nên mua xong hãy ăn ngay trong ngày.
  th:
    name: เทศกาลสตรอว์เบอร์รีนนซาน
    description: ซอลฮยัง สตรอว์เบอร์รีพันธุ์ที่ปลูกมากที่สุดในเกาหลี ถือกำเนิดที่นนซานซึ่งมีโรงเรือนเต็มที่ราบ ทุกฤดูใบไม้ผลิชาวสวนจะนำผลที่เพิ่งเก็บมาที่งาน ชิมหลายสายพันธุ์แล้วต่อด้วยขนมสตรอว์เบอร์รี กิจกรรม และการแสดง เนื้อผลนิ่มช้ำง่าย ซื้อแล้วจึงควรกินภายในวันนั้น
  id:
    name: Festival Stroberi Nonsan
    description: Seolhyang, stroberi yang paling banyak ditanam di Korea, dikembangkan di Nonsan, yang datarannya dipenuhi rumah kaca. Setiap musim semi, petani membawa buah yang baru dipetik ke arena festival. Cicipi berbagai varietas, lalu nikmati kudapan stroberi, lokakarya, dan pertunjukan. Buahnya lunak, jadi sebaiknya dimakan pada hari pembelian.
