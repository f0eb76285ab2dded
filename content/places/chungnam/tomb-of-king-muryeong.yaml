id: tour-126681
region: chungnam
lat: 36.460573
lng: 127.112523
address: 충청남도 공주시 왕릉로 37
importance: 3
category: history
placeType: tomb
designation: historic-site
era: baekje
worldHeritageId: 1477
isTop100: true
texts:
  ko:
    name: 무령왕릉과 왕릉원
    description: '1971년 여름, 이 언덕에서 배수로를 파던 인부의 삽이 벽돌에 부딪혔습니다. 그 안에는 1,400년 넘게 아무도 손대지 않은 무덤이 있었습니다. 돌에 새긴 글 덕분에 주인이 523년에 세상을 떠난 백제 무령왕과 그 왕비임이 밝혀졌습니다. 중국 남조풍의 연꽃무늬 벽돌과 일본산 나무로 짠 관은 백제의 넓은 교류를 보여 줍니다. 일곱 기의 무덤은 보존을 위해 닫혀 있으니 전시관에서 실물 크기 모형에 들어가 보시기 바랍니다. 금제 관장식은 이웃한 국립공주박물관에 있습니다.'
  en:
    name: Tomb of King Muryeong and Royal Tombs
    description: "In the summer of 1971, workers digging a drain on this hill struck brick. Behind it lay a tomb untouched for more than fourteen centuries. Inscribed stones named its occupants: King Muryeong of Baekje, who died in 523, and his queen. Lotus-patterned bricks in the southern Chinese style and coffins of Japanese timber reveal the kingdom's wide connections. The seven tombs are sealed for protection, so step inside the full-size replicas in the exhibition hall. The gold crown ornaments are at the nearby Gongju National Museum."
  ja:
    name: 武寧王陵と王陵園
    description: '1971年の夏、この丘で排水路を掘っていた作業員がれんがに突き当たりました。その奥には、1,400年以上手つかずの墓がありました。石に刻まれた文字から、523年に亡くなった百済の武寧王と王妃の墓だとわかりました。中国南朝風の蓮華文のれんがと日本産の木で作った棺は、百済の幅広い交流を物語ります。七基の墓は保存のため閉じられていますので、展示館で実物大の模型に入ってみてください。金の冠飾りは近くの国立公州博物館にあります。'
  zh-Hans:
    name: 武宁王陵与王陵园
    description: '1971年夏天，工人在这座山丘上挖排水沟时碰到了砖墙，墙后是一座一千四百多年无人惊扰的古墓。石刻墓志表明，墓主是卒于523年的百济武宁王和他的王妃。中国南朝风格的莲花纹砖和用日本木材制成的棺木，显示出百济广泛的对外交往。七座古墓为保护而封闭，请到展馆里走进原大的复制墓室。金冠饰则收藏在邻近的国立公州博物馆。'
  es:
    name: Tumba del Rey Muryeong y Tumbas Reales
    description: 'En el verano de 1971, unos obreros que abrían un desagüe en esta colina toparon con ladrillos. Detrás había una tumba intacta desde hacía más de catorce siglos. Unas lápidas identificaban a sus ocupantes: el rey Muryeong de Baekje, fallecido en 523, y su reina. Los ladrillos con lotos, al estilo del sur de China, y los ataúdes de madera japonesa revelan los amplios contactos del reino. Las siete tumbas están selladas, pero puede entrar en sus réplicas a tamaño real. Los adornos de oro de las coronas están en el cercano Museo Nacional de Gongju.'
  pt:
    name: Túmulo do Rei Muryeong e Túmulos Reais
    description: 'No verão de 1971, operários que abriam um dreno nesta colina bateram em tijolos. Atrás deles havia um túmulo intacto por mais de catorze séculos. Pedras inscritas identificavam os ocupantes: o rei Muryeong de Baekje, morto em 523, e sua rainha. Tijolos com lótus, ao estilo do sul da China, e caixões de madeira japonesa revelam os amplos contatos do reino. Os sete túmulos estão lacrados, mas você pode entrar nas réplicas em tamanho real. Os ornamentos de ouro das coroas ficam no vizinho Museu Nacional de Gongju.'
  vi:
    name: Lăng vua Muryeong và khu lăng mộ hoàng gia
    description: Mùa hè năm 1971, công nhân đào rãnh thoát nước trên đồi này chạm phải lớp gạch. Phía sau là ngôi mộ nguyên vẹn suốt hơn mười bốn thế kỷ. Bia đá cho biết chủ nhân là vua Muryeong của Baekje, mất năm 523, cùng vương phi. Gạch hoa sen kiểu Nam triều Trung Hoa và quan tài bằng gỗ Nhật Bản cho thấy mối giao lưu rộng của vương quốc. Bảy ngôi mộ được đóng kín để bảo tồn, nên hãy vào mô hình cỡ thật trong nhà trưng bày. Đồ trang trí vương miện bằng vàng nằm ở Bảo tàng Quốc gia Gongju gần đó.
  th:
    name: สุสานพระเจ้ามูรย็องและสุสานหลวง
    description: ฤดูร้อน ค.ศ. 1971 คนงานที่ขุดรางระบายน้ำบนเนินนี้พบผนังอิฐ ด้านหลังคือสุสานที่ไม่มีใครแตะต้องมากว่าสิบสี่ศตวรรษ ศิลาจารึกระบุว่าเป็นของพระเจ้ามูรย็องแห่งแพ็กเจซึ่งสวรรคตใน ค.ศ. 523 กับพระมเหสี อิฐลายบัวแบบจีนใต้และหีบพระศพจากไม้ญี่ปุ่นแสดงถึงการติดต่ออันกว้างไกลของอาณาจักร สุสานทั้งเจ็ดปิดไว้เพื่ออนุรักษ์ แต่เข้าชมห้องจำลองขนาดเท่าจริงได้ในอาคารจัดแสดง ส่วนเครื่องประดับมงกุฎทองคำอยู่ที่พิพิธภัณฑสถานแห่งชาติคงจูใกล้ ๆ
  id:
    name: Makam Raja Muryeong dan Makam Kerajaan
    description: 'Pada musim panas 1971, pekerja yang menggali saluran air di bukit ini membentur bata. Di baliknya ada makam yang tak tersentuh selama lebih dari empat belas abad. Prasasti menyebut penghuninya: Raja Muryeong dari Baekje, yang wafat pada 523, dan permaisurinya. Bata bermotif teratai gaya Tiongkok selatan serta peti dari kayu Jepang menunjukkan luasnya hubungan kerajaan itu. Ketujuh makam ditutup demi pelestarian, jadi masuklah ke replika seukuran aslinya di ruang pameran. Hiasan mahkota emasnya tersimpan di Museum Nasional Gongju di dekat sini.'
