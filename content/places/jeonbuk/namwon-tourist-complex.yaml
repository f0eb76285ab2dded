id: tour-126431
region: jeonbuk
lat: 35.402207
lng: 127.390104
address: 전북특별자치도 남원시 양림길 43
importance: 2
category: culture
placeType: theme-park
isTop100: true
texts:
  ko:
    name: 남원관광단지
    description: 남원은 소리꾼 한 사람이 북장단에 맞춰 긴 이야기를 노래하는 판소리의 고장입니다. 광한루원에서 요천을 건너면 나오는 이 단지에 그 전통이 모여 있습니다. 중심은 2004년 문을 연 춘향테마파크로, 언덕길을 따라 춘향의 만남과 맹세, 이별과 시련, 기쁜 재회가 다섯 마당으로 이어집니다. 임권택 감독이 춘향 영화를 찍은 세트도 남아 있습니다. 향토박물관에서 고장의 역사를 살펴보고, 국립민속국악원에 공연이 있는 날이면 직접 소리를 들어 보시기 바랍니다.
  en:
    name: Namwon Tourist Complex
    description: Namwon is a home of pansori, in which one singer and a drummer perform an entire epic. This district, across the river from Gwanghalluwon Garden, gathers that tradition in one place. At its heart is Chunhyang Theme Park, opened in 2004, where a hillside path follows the heroine's story in five scenes, from first meeting and vows through parting and ordeal to joyful reunion. Sets from Im Kwon-taek's film version remain. Visit the local history museum, and check for performances at the national folk music centre.
  ja:
    name: 南原観光団地
    description: 南原は、一人の歌い手が太鼓に合わせて長い物語を語るパンソリの里です。広寒楼苑から川を渡ったこの一帯に、その伝統が集められています。中心は2004年に開園した春香テーマパークで、丘の道に沿って、春香の出会い、誓い、別れ、試練、喜びの再会が五つの場面で続きます。林権沢監督がこの物語を映画にしたときのセットも残っています。郷土博物館で町の歴史に触れ、国立民俗国楽院で公演がある日には、生の歌声をお聴きください。
  zh-Hans:
    name: 南原旅游区
    description: 南原是盘索里之乡，这种说唱艺术由一名歌者伴着鼓点唱完整部长篇故事。从广寒楼苑过河，便来到这片汇集当地传统的园区。核心是2004年开放的春香主题公园，沿山坡小路，春香的相遇、盟誓、离别、磨难和欢喜团圆分五个场景依次展开。林权泽导演拍摄同一故事时的电影布景也保留在这里。可以到乡土博物馆了解南原的历史，若逢国立民俗国乐院有演出，不妨亲耳听一听。
  es:
    name: Complejo Turístico de Namwon
    description: 'Namwon es cuna del pansori, en el que un cantante y un tamborilero interpretan toda una epopeya. Esta zona, frente al jardín Gwanghalluwon y al otro lado del río, reúne esa tradición. Su centro es el Parque Temático de Chunhyang, abierto en 2004, donde un sendero sigue la historia de la heroína en cinco escenas: encuentro, promesa, separación, prueba y feliz reencuentro. Se conservan decorados de la película de Im Kwon-taek. Visite el museo de historia local y consulte las funciones del centro nacional de música popular tradicional.'
  pt:
    name: Complexo Turístico de Namwon
    description: 'Namwon é um berço do pansori, em que um cantor e um percussionista apresentam uma epopeia inteira. Esta área, separada do jardim Gwanghalluwon pelo rio, reúne essa tradição. No centro fica o Parque Temático de Chunhyang, aberto em 2004, onde uma trilha acompanha a história da heroína em cinco cenas: encontro, promessa, separação, provação e feliz reencontro. Ainda restam cenários do filme de Im Kwon-taek. Visite o museu de história local e confira a programação do centro nacional de música folclórica.'
  vi:
    name: Khu du lịch Namwon
    description: 'Namwon là quê hương của pansori, lối hát kể trong đó một nghệ nhân diễn trọn thiên truyện theo nhịp trống. Khu này nằm bên kia sông so với vườn Gwanghalluwon và quy tụ truyền thống ấy. Trung tâm là Công viên chủ đề Xuân Hương, mở năm 2004, nơi con đường lên đồi kể chuyện nàng qua năm cảnh: gặp gỡ, thề nguyền, chia ly, thử thách và đoàn viên. Bối cảnh bộ phim của đạo diễn Im Kwon-taek vẫn còn. Hãy ghé bảo tàng địa phương và xem lịch diễn của trung tâm âm nhạc dân gian quốc gia.'
  th:
    name: เขตท่องเที่ยวนัมวอน
    description: นัมวอนเป็นถิ่นของพันโซรี การขับร้องเล่าเรื่องยาวโดยนักร้องคนเดียวกับมือกลอง ย่านนี้อยู่คนละฝั่งแม่น้ำกับสวนควังฮัลลูวอนและรวบรวมประเพณีนั้นไว้ หัวใจคือสวนชุนฮยังซึ่งเปิดใน ค.ศ. 2004 ทางเดินบนเนินเล่าเรื่องของนางเอกเป็นห้าฉาก ตั้งแต่พบรัก สาบาน พลัดพราก เผชิญเคราะห์ จนได้กลับมาพบกัน ฉากภาพยนตร์ของผู้กำกับอิมควอนแท็กก็ยังอยู่ แวะพิพิธภัณฑ์ท้องถิ่น และลองดูรอบการแสดงของศูนย์ดนตรีพื้นบ้านแห่งชาติ
  id:
    name: Kompleks Wisata Namwon
    description: 'Namwon adalah kampung halaman pansori, seni tutur yang dibawakan seorang penyanyi dan seorang penabuh gendang. Kawasan di seberang sungai dari Taman Gwanghalluwon ini menghimpun tradisi tersebut. Pusatnya adalah Taman Tema Chunhyang, dibuka pada 2004, dengan jalur bukit yang menuturkan kisah sang tokoh dalam lima babak: pertemuan, ikrar, perpisahan, cobaan, dan reuni bahagia. Set film karya Im Kwon-taek masih ada. Kunjungi museum sejarah setempat, dan periksa jadwal pertunjukan di pusat musik rakyat nasional.'
