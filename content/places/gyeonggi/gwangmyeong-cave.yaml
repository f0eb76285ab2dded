id: tour-2649975
region: gyeonggi
lat: 37.424302
lng: 126.864877
address: 경기도 광명시 가학로85번길 142
importance: 3
category: culture
placeType: cave
isTop100: true
texts:
  ko:
    name: 광명동굴
    description: 이 동굴은 자연이 아니라 광부들이 판 것입니다. 1912년 일제가 광물을 가져가려고 개발했고, 강제로 동원된 한국인들도 이 갱도에서 일했습니다. 금과 은, 구리, 아연을 캐던 광산은 1972년 문을 닫은 뒤 약 40년 동안 새우젓 창고로 쓰였습니다. 2011년 광명시가 사들여 지금은 빛의 터널과 지하 공연장, 와인 저장고가 들어서 있습니다. 화려한 조명 사이로 벽에 남은 채굴 흔적을 살펴보십시오. 한여름에도 서늘하고 계단이 많으니 겉옷과 편한 신발이 필요합니다.
  en:
    name: Gwangmyeong Cave
    description: Miners, not nature, made this cave. Japanese colonial interests opened it in 1912, and conscripted Koreans were among those who laboured in its tunnels. After yielding gold, silver, copper and zinc, the mine closed in 1972 and spent some forty years storing salted shrimp. The city bought it in 2011, adding light displays, an underground theatre and a wine cellar. Look past the illuminations for the marks of mining on the walls. It is chilly even in midsummer, with many stairs, so bring a jacket and good shoes.
  ja:
    name: 光明洞窟
    description: この洞窟を造ったのは自然ではなく、鉱夫たちです。日本統治下の1912年に開発され、徴用された朝鮮の人々もこの坑道で働きました。金、銀、銅、亜鉛を産出した鉱山は1972年に閉山し、約40年間はアミの塩辛の貯蔵庫でした。2011年に市が買い取り、今は光の演出や地下劇場、ワイン貯蔵庫があります。イルミネーションの合間に、壁に残る採掘の跡を探してください。真夏でも肌寒く階段が多いので、上着と歩きやすい靴が必要です。
  zh-Hans:
    name: 光明洞窟
    description: 这座洞窟并非天然形成，而是矿工们凿出来的。它于1912年由日本殖民势力开发，被强征的朝鲜劳工也曾在坑道中劳作。矿山出产过金、银、铜和锌，1972年关闭后，约四十年间一直用来存放虾酱。2011年市政府将其买下，增设了灯光展示、地下剧场和葡萄酒窖。请在灯饰之间留意岩壁上的开采痕迹。洞内盛夏也很凉，台阶又多，最好带上外套，穿舒适的鞋。
  es:
    name: Cueva de Gwangmyeong
    description: 'Esta cueva es obra de mineros, no de la naturaleza. Se abrió en 1912 al servicio del Japón colonial, y en sus túneles trabajaron coreanos reclutados a la fuerza. Tras dar oro, plata, cobre y cinc, la mina cerró en 1972 y pasó unos cuarenta años almacenando camarones en salazón. La ciudad la compró en 2011 y añadió juegos de luces, un teatro subterráneo y una bodega. Busque entre las luces las marcas de la excavación. Hace frío incluso en verano y hay muchas escaleras: lleve chaqueta y buen calzado.'
  pt:
    name: Caverna de Gwangmyeong
    description: 'Esta caverna é obra de mineiros, não da natureza. Foi aberta em 1912 a serviço do Japão colonial, e coreanos recrutados à força trabalharam em seus túneis. Depois de render ouro, prata, cobre e zinco, a mina fechou em 1972 e passou uns quarenta anos armazenando camarão salgado. A cidade a comprou em 2011 e instalou jogos de luzes, um teatro subterrâneo e uma adega. Procure entre as luzes as marcas da escavação nas paredes. Faz frio até no verão e há muitas escadas: leve casaco e bons sapatos.'
  vi:
    name: Hang Gwangmyeong
    description: Hang này do thợ mỏ tạo nên chứ không phải thiên nhiên. Thực dân Nhật mở mỏ năm 1912, và trong số người lao động dưới hầm có cả người Triều Tiên bị cưỡng bức. Sau thời khai thác vàng, bạc, đồng và kẽm, mỏ đóng cửa năm 1972 rồi làm kho mắm tép suốt khoảng bốn mươi năm. Thành phố mua lại năm 2011, thêm trình diễn ánh sáng, nhà hát ngầm và hầm rượu vang. Giữa ánh đèn, hãy tìm vết đào còn trên vách. Trong hang lạnh cả giữa hè và nhiều bậc thang, nên mang áo khoác và giày tốt.
  th:
    name: ถ้ำควังมยอง
    description: ถ้ำนี้เกิดจากฝีมือคนงานเหมือง ไม่ใช่ธรรมชาติ ญี่ปุ่นเจ้าอาณานิคมเปิดเหมืองใน ค.ศ. 1912 และมีชาวเกาหลีที่ถูกเกณฑ์มาทำงานในอุโมงค์ด้วย หลังให้แร่ทอง เงิน ทองแดง และสังกะสี เหมืองปิดลงใน ค.ศ. 1972 แล้วใช้เก็บกุ้งดองเค็มราวสี่สิบปี เทศบาลซื้อไว้ใน ค.ศ. 2011 และเพิ่มการแสดงแสงสี โรงละครใต้ดิน กับห้องเก็บไวน์ ลองมองหารอยขุดบนผนังท่ามกลางแสงไฟ ข้างในเย็นแม้กลางฤดูร้อนและมีบันไดมาก ควรเตรียมเสื้อคลุมและรองเท้าที่เดินสบาย
  id:
    name: Gua Gwangmyeong
    description: Gua ini buatan para penambang, bukan alam. Pihak kolonial Jepang membukanya pada 1912, dan orang Korea yang dikerahkan paksa turut bekerja di terowongannya. Setelah menghasilkan emas, perak, tembaga, dan seng, tambang ditutup pada 1972 lalu sekitar empat puluh tahun menjadi gudang udang asin. Pemerintah kota membelinya pada 2011 dan menambahkan tata cahaya, teater bawah tanah, serta gudang anggur. Di sela lampu, carilah bekas penambangan pada dinding. Udaranya dingin bahkan saat musim panas dan tangganya banyak, jadi siapkan jaket dan sepatu yang nyaman.
