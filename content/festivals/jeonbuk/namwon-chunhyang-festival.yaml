id: tour-506473
region: jeonbuk
lat: 35.404132
lng: 127.380504
address: 전북특별자치도 남원시 요천로 1447
importance: 2
startDate: '2026-04-30'
endDate: '2026-05-06'
texts:
  ko:
    name: 남원 춘향제
    description: 춘향은 사또의 위협 앞에서도 사랑을 지킨, 한국에서 가장 사랑받는 옛이야기의 주인공입니다. 이야기의 무대인 남원의 주민들은 일제강점기인 1931년에 춘향을 기리는 축제를 시작했습니다. 두 연인이 처음 만났다는 광한루 일대에서 제향과 판소리, 거리 행렬이 이어집니다. 한복을 입고 연못의 오작교를 건너 보시기 바랍니다.
  en:
    name: Namwon Chunhyang Festival
    description: Chunhyang, heroine of Korea's favorite old love story, stayed faithful despite a magistrate's threats. The people of Namwon, where the tale is set, began honoring her in 1931, under Japanese rule. Memorial rites, pansori storytelling songs and parades unfold around Gwanghallu Pavilion, where the lovers first met. Put on a hanbok and cross Ojakgyo Bridge over the pond.
  ja:
    name: 南原春香祭
    description: 春香は、代官に脅されても愛を貫いた、韓国で最も親しまれる恋物語の主人公です。舞台となった南原の人々は、日本統治下の1931年に春香をたたえる祭りを始めました。二人が出会った広寒楼の周りで、祭祀や語り歌のパンソリ、行列が続きます。韓服を着て、池に架かる烏鵲橋を渡ってみてください。
  zh-Hans:
    name: 南原春香节
    description: 春香是韩国最受喜爱的古典爱情故事的主角，面对地方官的威逼仍坚守真情。故事发生地南原的居民，在日本殖民时期的1931年办起了纪念她的节日。两人初遇的广寒楼一带，祭礼、盘索里说唱和巡游接连登场。不妨穿上韩服，走过池上的乌鹊桥。
  es:
    name: Festival de Chunhyang de Namwon
    description: Chunhyang, heroína del relato de amor más querido de Corea, se mantuvo fiel pese a las amenazas de un magistrado. Namwon, escenario de la historia, empezó a honrarla en 1931, bajo dominio japonés. Ritos, cantos narrativos pansori y desfiles rodean el pabellón Gwanghallu, donde se conocieron los amantes. Vista un hanbok y cruce el puente Ojakgyo sobre el estanque.
  pt:
    name: Festival de Chunhyang de Namwon
    description: Chunhyang, heroína da história de amor mais querida da Coreia, manteve-se fiel apesar das ameaças de um magistrado. Namwon, cenário do conto, começou a homenageá-la em 1931, sob domínio japonês. Ritos, cantos narrativos pansori e desfiles cercam o pavilhão Gwanghallu, onde o casal se conheceu. Vista um hanbok e atravesse a ponte Ojakgyo sobre o lago.
  vi:
    name: Lễ hội Chunhyang Namwon
    description: Chunhyang, nhân vật của chuyện tình cổ được yêu thích nhất Hàn Quốc, vẫn thủy chung dù bị quan phủ đe dọa. Người dân Namwon, nơi diễn ra câu chuyện, mở hội tôn vinh nàng từ năm 1931, thời Nhật cai trị. Lễ tế, hát kể pansori và diễu hành diễn ra quanh lầu Gwanghallu, nơi đôi lứa gặp nhau. Hãy mặc hanbok và bước qua cầu Ojakgyo trên ao.
  th:
    name: เทศกาลชุนฮยังแห่งนัมวอน
    description: ชุนฮยังคือนางเอกนิยายรักโบราณที่ชาวเกาหลีรักที่สุด เธอมั่นคงในรักแม้ถูกเจ้าเมืองข่มขู่ ชาวนัมวอนซึ่งเป็นฉากของเรื่องเริ่มจัดงานยกย่องเธอใน ค.ศ. 1931 สมัยญี่ปุ่นปกครอง พิธีเซ่นไหว้ การขับเล่าพันโซรี และขบวนแห่จัดรอบศาลาควังฮันลูที่คู่รักพบกันครั้งแรก ลองสวมฮันบกแล้วเดินข้ามสะพานโอจักกโยเหนือสระน้ำ
  id:
    name: Festival Chunhyang Namwon
    description: Chunhyang, tokoh kisah cinta klasik kesayangan Korea, tetap setia meski diancam penguasa daerah. Warga Namwon, latar cerita itu, mulai memperingatinya pada 1931, di masa penjajahan Jepang. Upacara, nyanyian tutur pansori, dan pawai digelar di sekitar Paviliun Gwanghallu, tempat kedua kekasih pertama bertemu. Kenakan hanbok dan seberangi Jembatan Ojakgyo di atas kolam.
