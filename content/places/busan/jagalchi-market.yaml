id: tour-1957694
region: busan
lat: 35.096665
lng: 129.030601
address: 부산광역시 중구 자갈치해안로 52
importance: 3
category: culture
placeType: market
texts:
  ko:
    name: 자갈치시장
    description: 오이소, 보이소, 사이소. 와서 보고 사 가라는 이 부산 사투리가 한국을 대표하는 수산시장의 구호입니다. 이름은 예전 이 바닷가를 덮었던 자갈에서 왔습니다. 한국전쟁 무렵 가족의 생계를 짊어진 여성들이 좌판을 벌였고, 이들은 자갈치 아지매라는 이름으로 부산의 상징이 되었습니다. 갈매기 날개 모양 지붕의 건물 일층에서 해산물을 고르면 위층에서 먹을 수 있습니다. 바깥 골목의 곰장어 굽는 연기를 지나 큰길을 건너면 국제시장과 용두산공원으로 이어집니다.
  en:
    name: Jagalchi Market
    description: "Come, look, buy: that call, in broad Busan dialect, is the motto of Korea's best-known fish market. Its name comes from jagal, the pebbles that once covered this shore. Around the Korean War, women supporting their families set up stalls here, and these Jagalchi aunties became a symbol of the city. In the building with the gull-wing roof, choose seafood downstairs and eat it upstairs. Outside, follow the smoke of grilling hagfish, then cross the main road toward Gukje Market and Yongdusan Park."
  ja:
    name: チャガルチ市場
    description: '「オイソ、ボイソ、サイソ」。来て、見て、買ってという釜山なまりの呼び声が、韓国を代表する魚市場の合言葉です。名前は、かつて浜を覆っていた小石、チャガルに由来します。朝鮮戦争のころ、家族を支える女性たちが露店を並べ、「チャガルチのおばさん」として街の象徴になりました。カモメの翼の形の屋根の建物では、一階で選んだ魚介を上の階で食べられます。ヌタウナギを焼く煙の路地を抜けて大通りを渡れば、国際市場や龍頭山公園へ続きます。'
  zh-Hans:
    name: 札嘎其市场
    description: '“来吧，看吧，买吧”，这句釜山方言的吆喝，是韩国最有名的海鲜市场的口号。市场的名字来自从前铺满海岸的小石子。朝鲜战争前后，挑起全家生计的妇女在这里摆摊，“札嘎其大婶”从此成为釜山的象征。在屋顶形似海鸥翅膀的大楼里，一楼挑好海鲜，就能上楼享用。走出大楼，穿过飘着烤盲鳗烟气的小巷，再过一条大街，便可前往国际市场和龙头山公园。'
  es:
    name: Mercado de Jagalchi
    description: 'Venga, mire, compre: ese pregón, en dialecto de Busan, es el lema del mercado de pescado más conocido de Corea. El nombre viene de jagal, los guijarros que cubrían esta orilla. Hacia la guerra de Corea, mujeres que mantenían a sus familias montaron aquí sus puestos, y las tías de Jagalchi se volvieron símbolo de la ciudad. En el edificio con tejado de alas de gaviota, elija el marisco abajo y cómalo arriba. Fuera, siga el humo de los mixinos asados y cruce la avenida hacia el mercado Gukje y el parque Yongdusan.'
  pt:
    name: Mercado de Jagalchi
    description: 'Venha, veja, compre: esse pregão, no dialeto de Busan, é o lema do mercado de peixe mais conhecido da Coreia. O nome vem de jagal, os seixos que cobriam esta orla. Na época da Guerra da Coreia, mulheres que sustentavam a família montaram bancas aqui, e as tias de Jagalchi viraram símbolo da cidade. No prédio com telhado de asas de gaivota, escolha os frutos do mar embaixo e coma em cima. Lá fora, siga a fumaça do peixe-bruxa grelhado e cruze a avenida rumo ao Mercado Gukje e ao Parque Yongdusan.'
  vi:
    name: Chợ cá Jagalchi
    description: 'Đến đi, xem đi, mua đi: tiếng rao đặc giọng Busan ấy là khẩu hiệu của chợ hải sản nổi tiếng nhất Hàn Quốc. Tên chợ bắt nguồn từ jagal, những viên sỏi từng phủ kín bờ biển. Khoảng thời Chiến tranh Triều Tiên, các phụ nữ gánh vác gia đình ra đây bày sạp, và các dì Jagalchi trở thành biểu tượng thành phố. Trong tòa nhà mái cánh hải âu, bạn chọn hải sản ở tầng dưới rồi ăn ở tầng trên. Ra ngoài, hãy theo làn khói lươn biển nướng rồi băng qua đường lớn tới chợ Gukje và công viên Yongdusan.'
  th:
    name: ตลาดปลาชากัลชี
    description: มาเลย ดูเลย ซื้อเลย เสียงเรียกสำเนียงปูซานนี้คือคำขวัญของตลาดปลาที่ดังที่สุดในเกาหลี ชื่อตลาดมาจากคำว่าชากัล หรือกรวดที่เคยปกคลุมชายฝั่ง ช่วงสงครามเกาหลี ผู้หญิงที่ต้องเลี้ยงครอบครัวมาตั้งแผงที่นี่ จนป้าชากัลชีกลายเป็นสัญลักษณ์ของเมือง ในอาคารหลังคารูปปีกนกนางนวล เลือกอาหารทะเลชั้นล่างแล้วขึ้นไปกินชั้นบนได้ ด้านนอก ลองเดินตามควันปลาไหลเมือกย่าง แล้วข้ามถนนใหญ่ไปตลาดกุกเจและสวนยงดูซาน
  id:
    name: Pasar Ikan Jagalchi
    description: 'Datang, lihat, beli: seruan berlogat Busan itu adalah semboyan pasar ikan paling terkenal di Korea. Namanya berasal dari jagal, kata Korea untuk kerikil yang dulu menutupi pantai ini. Sekitar masa Perang Korea, para perempuan pencari nafkah membuka lapak di sini, dan bibi Jagalchi pun menjadi lambang kota. Di gedung beratap sayap camar, pilih hasil laut di bawah lalu santap di atas. Di luar, ikuti asap ikan hag bakar, lalu seberangi jalan raya menuju Pasar Gukje dan Taman Yongdusan.'
