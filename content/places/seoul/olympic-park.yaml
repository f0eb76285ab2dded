id: tour-126532
region: seoul
lat: 37.520555
lng: 127.115052
address: 서울특별시 송파구 올림픽로 424
importance: 2
category: nature
placeType: park
petPolicy: partial
texts:
  ko:
    name: 올림픽공원
    description: 날개를 편 듯한 세계평화의 문은 1988년 서울올림픽을 기념합니다. 냉전으로 갈라졌던 동서 진영이 다시 함께 겨룬 그 대회에서 체조와 수영, 펜싱 경기가 이곳에서 열렸고, 체조 경기장은 이제 케이팝 공연장으로 더 유명합니다. 공원 한가운데의 완만한 풀 언덕은 훨씬 오래되었습니다. 초기 백제가 흙으로 쌓은 몽촌토성입니다. 세계 여러 나라 작가의 조각을 지나 성벽 길을 걷다 보면, 넓은 잔디밭에 홀로 서서 사진가들을 부르는 나무 한 그루를 만납니다.
  en:
    name: Olympic Park
    description: "The winged World Peace Gate commemorates the 1988 Seoul Olympics, when the Cold War's rival blocs competed together again. Gymnastics, swimming and fencing took place here, and the gymnastics arena is now better known for pop concerts. The gentle grassy ridges in the middle are far older: they are Mongchontoseong, an earthen fortress of the early Baekje kingdom. Walk past sculptures by artists from many countries and along the ramparts, and you will find the photographers' favourite, one tree standing alone on a wide lawn."
  ja:
    name: オリンピック公園
    description: 翼を広げたような世界平和の門は、冷戦下の東西両陣営が再びそろって競った1988年のソウル五輪を記念しています。ここでは体操や水泳、フェンシングが行われ、体操競技場は今ではコンサート会場として有名です。中央のなだらかな草の丘は、はるかに古いものです。初期の百済が土で築いた夢村土城です。各国の作家の彫刻を眺めながら城壁の道を歩くと、広い芝生にぽつんと立つ、写真愛好家に人気の一本の木に出会えます。
  zh-Hans:
    name: 奥林匹克公园
    description: 状如展翅的世界和平之门，纪念的是1988年首尔奥运会，冷战中的东西两大阵营在那届盛会上重新同场竞技。体操、游泳和击剑比赛曾在这里举行，体操馆如今则以演唱会闻名。公园中央平缓的草坡要古老得多，那是百济早期用土筑成的梦村土城。经过各国艺术家的雕塑，沿着城墙漫步，会见到摄影爱好者最钟情的风景：大草坪上孤零零的一棵树。
  es:
    name: Parque Olímpico de Seúl
    description: 'La alada Puerta de la Paz Mundial conmemora los Juegos de Seúl de 1988, cuando los bloques de la Guerra Fría volvieron a competir juntos. Aquí se disputaron gimnasia, natación y esgrima, y el pabellón de gimnasia es hoy más famoso por sus conciertos. Las suaves lomas de hierba del centro son mucho más antiguas: forman Mongchontoseong, una fortaleza de tierra de los inicios de Baekje. Pase junto a esculturas de artistas de muchos países, recorra los terraplenes y hallará al favorito de los fotógrafos: un árbol solitario en una gran pradera.'
  pt:
    name: Parque Olímpico de Seul
    description: 'O alado Portão da Paz Mundial celebra os Jogos de Seul de 1988, quando os blocos da Guerra Fria voltaram a competir juntos. Aqui se disputaram ginástica, natação e esgrima, e a arena de ginástica hoje é mais famosa pelos shows. As suaves elevações gramadas do centro são bem mais antigas: formam Mongchontoseong, fortaleza de terra dos primórdios de Baekje. Passe pelas esculturas de artistas de vários países, percorra as muralhas e você encontrará a favorita dos fotógrafos: uma árvore solitária num amplo gramado.'
  vi:
    name: Công viên Olympic Seoul
    description: 'Cổng Hòa bình Thế giới như đôi cánh dang rộng kỷ niệm Thế vận hội Seoul 1988, khi hai khối thời Chiến tranh Lạnh lại cùng tranh tài. Các môn thể dục dụng cụ, bơi và đấu kiếm diễn ra ở đây, và nhà thi đấu thể dục nay nổi tiếng hơn nhờ các buổi hòa nhạc. Những gò cỏ thoai thoải ở giữa thì cổ hơn nhiều: đó là thành đất Mongchontoseong thời đầu Baekje. Đi qua các tác phẩm điêu khắc quốc tế và dọc bờ thành, bạn sẽ gặp cái cây đứng một mình giữa bãi cỏ mà giới nhiếp ảnh ưa thích.'
  th:
    name: สวนโอลิมปิกโซล
    description: ประตูสันติภาพโลกรูปปีกกางสร้างเป็นอนุสรณ์โอลิมปิกโซล ค.ศ. 1988 ซึ่งสองขั้วสงครามเย็นกลับมาแข่งขันร่วมกัน ที่นี่ใช้แข่งยิมนาสติก ว่ายน้ำ และฟันดาบ ปัจจุบันสนามยิมนาสติกมีชื่อเสียงด้านคอนเสิร์ตมากกว่า เนินหญ้าลาดเอียงกลางสวนเก่าแก่กว่านั้นมาก เพราะคือมงชนโทซอง ป้อมดินยุคต้นของอาณาจักรแพ็กเจ เดินผ่านประติมากรรมของศิลปินหลายชาติไปตามแนวกำแพง แล้วจะพบต้นไม้เดียวดายกลางสนามกว้างที่ช่างภาพชื่นชอบ
  id:
    name: Taman Olimpiade Seoul
    description: 'Gerbang Perdamaian Dunia yang bersayap memperingati Olimpiade Seoul 1988, ketika kedua blok Perang Dingin kembali bertanding bersama. Senam, renang, dan anggar digelar di sini, dan arena senamnya kini lebih terkenal sebagai tempat konser. Bukit rumput landai di tengah taman jauh lebih tua: itulah Mongchontoseong, benteng tanah dari masa awal Baekje. Lewati patung karya seniman berbagai negara dan susuri tanggulnya, maka Anda akan menemukan kesayangan para fotografer, sebatang pohon yang berdiri sendirian di padang rumput luas.'
