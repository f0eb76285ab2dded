- id: 1756-changneung-hall-rebuilt
  year: 1756
  calendar: gregorian
  lunarDate: { year: 1756, month: 4, day: 26 }
  placeIds: [tour-125552]
  source:
    dataset: annals
    reference: wua_13204026_001
  texts:
    ko:
      title: 창릉 정자각을 다시 세우다
      summary: 영조가 예종의 능인 창릉을 살피고 온 대신들을 만나, 제사를 올리는 정자각을 서둘러 다시 지으라고 명했습니다. 서오릉에서는 능마다 붉은 홍살문 너머에 선 이런 건물을 볼 수 있습니다.
    en:
      title: A tomb's ritual hall is to be rebuilt
      summary: After hearing from ministers who had inspected Changneung, the tomb of King Yejong, King Yeongjo ordered its ritual hall rebuilt without delay. At the Seooreung Royal Tombs, one of these T-shaped halls stands beyond the red gate of each king's or queen's tomb.
    ja:
      title: 昌陵の丁字閣を再建
      summary: 英祖は睿宗の陵である昌陵を調べた大臣たちに会い、祭祀を行う丁字閣を急いで建て直すよう命じました。西五陵では、それぞれの陵の赤い門の先に、この丁の字形の建物が立っています。
    zh-Hans:
      title: 下令重建昌陵丁字阁
      summary: 英祖召见察看过睿宗陵墓昌陵的大臣，下令尽快重建举行祭祀的丁字阁。在西五陵，每座陵的红箭门后都立着这样一座丁字形建筑。
    es:
      title: Orden de rehacer una sala ritual
      summary: Tras oír a los ministros que habían inspeccionado Changneung, la tumba del rey Yejong, Yeongjo ordenó reconstruir sin demora su sala ritual. En las Tumbas Reales de Seooreung hay una de estas salas en forma de T tras la puerta roja de cada sepulcro real.
    pt:
      title: Ordem para refazer um salão ritual
      summary: Após ouvir os ministros que inspecionaram Changneung, a tumba do rei Yejong, Yeongjo mandou reconstruir sem demora seu salão ritual. Nas Tumbas Reais de Seooreung há um desses salões em forma de T depois do portão vermelho de cada sepulcro real.
    vi:
      title: Lệnh dựng lại nhà tế ở lăng vua
      summary: Sau khi nghe các đại thần đi xem xét Changneung, lăng vua Yejong, vua Yeongjo lệnh gấp rút dựng lại nhà tế. Ở khu lăng Seooreung, sau cổng đỏ của mỗi lăng đều có một ngôi nhà hình chữ T như thế.
    th:
      title: รับสั่งให้สร้างหอพิธีประจำสุสานใหม่
      summary: หลังฟังเสนาบดีที่ไปตรวจชางนึง สุสานพระเจ้าเยจง พระเจ้ายองโจมีรับสั่งให้เร่งสร้างหอเซ่นไหว้ขึ้นใหม่ ที่สุสานหลวงซอโอรึง หอรูปตัวทีเช่นนี้ตั้งอยู่ถัดจากประตูแดงของสุสานกษัตริย์และราชินีแต่ละแห่ง
    id:
      title: Balai upacara makam dibangun ulang
      summary: Setelah mendengar para menteri yang memeriksa Changneung, makam Raja Yejong, Raja Yeongjo memerintahkan balai upacaranya segera dibangun ulang. Di Makam Kerajaan Seooreung, balai berbentuk huruf T ini berdiri di balik gerbang merah setiap makam raja atau ratu.
