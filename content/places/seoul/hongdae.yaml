id: tour-781031
region: seoul
lat: 37.555
lng: 126.9231
address: 서울특별시 마포구 서교동
importance: 3
category: culture
placeType: street
isTop100: true
texts:
  ko:
    name: 홍대 거리
    description: 홍대라는 이름은 미술대학으로 유명한 홍익대학교의 줄임말입니다. 학생들의 작업실이 모여 있던 동네에 1990년대 작은 라이브 클럽들이 들어서면서 한국 인디 음악의 터전이 되었습니다. 길을 잡기 어렵다면 바닥을 붉게 칠한 레드로드를 따라가 보십시오. 저녁이면 가수와 춤꾼들이 몇 걸음 간격으로 거리 공연을 펼칩니다. 옆 골목에는 벽화와 구제 옷가게, 독립 서점이 숨어 있고, 조용히 걷고 싶을 때는 옛 철길을 공원으로 바꾼 연남동이 가깝습니다.
  en:
    name: Hongdae
    description: Hongdae is short for Hongik University, known for its art school. Small live clubs opened among the students' studios in the 1990s, making the neighbourhood the home of Korean indie music. To find your way, follow the painted pavement of the Red Road, where singers and dance crews perform a few steps apart in the evening. Side streets hide murals, vintage clothing and independent bookshops. For a quieter walk, cross into neighbouring Yeonnam-dong, where an old railway line has become a long, narrow park.
  ja:
    name: 弘大通り
    description: 弘大とは、美術で名高い弘益大学の略称です。学生のアトリエが集まる街に1990年代、小さなライブハウスが次々と生まれ、韓国インディーズ音楽の拠点になりました。道に迷いそうなら、路面を赤く塗ったレッドロードをたどってください。夕方には歌手やダンサーが数歩おきに路上公演を繰り広げます。脇道には壁画や古着屋、独立系書店が隠れています。静かに歩きたいときは、線路跡が細長い公園になった隣の延南洞へどうぞ。
  zh-Hans:
    name: 弘大街区
    description: 弘大是弘益大学的简称，这所学校以美术专业闻名。20世纪90年代，学生工作室之间陆续开出小型现场音乐俱乐部，这里由此成为韩国独立音乐的大本营。怕迷路的话，就沿着路面漆成红色的红色大道走，傍晚每隔几步就有歌手和舞团在街头表演。小巷里藏着壁画、古着店和独立书店。想安静地散步，可以去旁边的延南洞，那里的旧铁路已变成一座狭长的公园。
  es:
    name: Hongdae
    description: Hongdae es la abreviatura de la Universidad Hongik, famosa por su escuela de arte. En los años noventa abrieron pequeñas salas de conciertos entre los talleres de los estudiantes, y el barrio se convirtió en la cuna del indie coreano. Para orientarse, siga el pavimento rojo de la Red Road, donde al anochecer cantantes y bailarines actúan a pocos pasos unos de otros. Las bocacalles esconden murales, ropa de segunda mano y librerías independientes. Si prefiere calma, pase a Yeonnam-dong, donde una antigua vía férrea es hoy un parque alargado.
  pt:
    name: Hongdae
    description: Hongdae é a abreviação de Universidade Hongik, famosa por sua escola de artes. Nos anos 1990, pequenas casas de show surgiram entre os ateliês dos estudantes, e o bairro virou o berço da música indie coreana. Para se orientar, siga o piso vermelho da Red Road, onde à noite cantores e grupos de dança se apresentam a poucos passos uns dos outros. As travessas escondem murais, brechós e livrarias independentes. Se preferir sossego, vá ao vizinho Yeonnam-dong, onde uma antiga ferrovia se tornou um parque linear.
  vi:
    name: Khu phố Hongdae
    description: Hongdae là tên gọi tắt của Đại học Hongik, nổi tiếng về mỹ thuật. Thập niên 1990, những câu lạc bộ nhạc sống nhỏ mọc lên giữa các xưởng vẽ của sinh viên, biến khu phố thành cái nôi của nhạc indie Hàn Quốc. Để khỏi lạc, hãy theo mặt đường sơn đỏ của Red Road, nơi buổi tối cứ vài bước lại có ca sĩ hay nhóm nhảy biểu diễn. Các ngõ bên giấu tranh tường, tiệm đồ cũ và hiệu sách độc lập. Muốn yên tĩnh hơn, hãy sang Yeonnam-dong, nơi tuyến đường sắt cũ đã thành một công viên dài.
  th:
    name: ย่านฮงแด
    description: ฮงแดเป็นชื่อย่อของมหาวิทยาลัยฮงอิกซึ่งมีชื่อเสียงด้านศิลปะ ในทศวรรษ 1990 คลับดนตรีสดเล็ก ๆ ผุดขึ้นท่ามกลางสตูดิโอของนักศึกษา ย่านนี้จึงเป็นบ้านของดนตรีอินดี้เกาหลี หากกลัวหลง ให้เดินตามพื้นสีแดงของเรดโรด ซึ่งยามเย็นมีนักร้องและกลุ่มนักเต้นแสดงห่างกันเพียงไม่กี่ก้าว ตามซอยมีภาพวาดบนกำแพง ร้านเสื้อผ้าวินเทจ และร้านหนังสืออิสระ ถ้าอยากเดินเงียบ ๆ ให้ข้ามไปยอนนัมดง ที่ทางรถไฟเก่ากลายเป็นสวนทอดยาว
  id:
    name: Hongdae
    description: Hongdae adalah singkatan dari Universitas Hongik, yang terkenal dengan sekolah seninya. Pada 1990-an, klub musik kecil bermunculan di antara studio mahasiswa dan menjadikan kawasan ini rumah musik indie Korea. Agar tidak tersesat, ikuti jalan bercat merah Red Road, tempat penyanyi dan grup tari tampil berdekatan pada malam hari. Gang-gangnya menyimpan mural, toko pakaian lawas, dan toko buku independen. Untuk suasana lebih tenang, menyeberanglah ke Yeonnam-dong, tempat bekas jalur kereta berubah menjadi taman memanjang.
