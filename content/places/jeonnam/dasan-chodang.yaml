id: tour-126419
region: jeonnam
lat: 34.58065
lng: 126.745073
address: 전남 강진군 도암면 다산초당길 68-35
importance: 2
category: history
placeType: historic-house
designation: historic-site
era: joseon
petPolicy: allowed
texts:
  ko:
    name: 다산초당
    description: '1801년 천주교 박해에 휘말려 유배된 정약용은 1808년부터 십여 년을 이 산비탈에서 지냈습니다. 제자들을 가르치며 지방관의 도리를 밝힌 목민심서를 비롯해 수많은 개혁서를 썼고, 차나무가 많은 이 산의 이름 다산을 호로 삼았습니다. 본래의 초가는 뒷날 기와집으로 다시 지어졌습니다. 찻물을 긷던 샘과 차를 끓이던 넓적한 돌, 그가 자신의 성을 새겼다는 바위를 찾아보시기 바랍니다. 고개 너머 백련사까지는 그가 벗인 승려를 만나러 다니던 숲길이 이어집니다.'
  en:
    name: Dasan Chodang House
    description: Exiled in the anti-Catholic purge of 1801, the scholar Jeong Yak-yong spent a decade on this hillside from 1808. He taught students and wrote shelves of reform proposals, including Mongmin Simseo, his handbook for honest local government. His pen name, Dasan, means tea mountain, after this very slope. The thatched cottage was later rebuilt with tiles. Find his spring, the flat stone where he brewed tea, and the rock where he reputedly carved his surname. A forest path leads to Baengnyeonsa Temple, home of his monk friend.
  ja:
    name: 茶山草堂
    description: '1801年のカトリック弾圧に連座して流された学者の丁若鏞は、1808年から十年余りをこの山腹で過ごしました。弟子を教えながら、地方官の心得を説いた『牧民心書』をはじめ数多くの改革の書を著し、茶の木の多いこの山の名、茶山を号としました。もとの草ぶきの家は、のちに瓦ぶきで再建されています。水をくんだ泉、茶を煮た平たい石、自分の姓を刻んだと伝わる岩を探してみてください。森の道は、友人の僧がいた白蓮寺へ続きます。'
  zh-Hans:
    name: 茶山草堂
    description: 学者丁若镛因1801年的天主教迫害而遭流放，从1808年起在这片山坡上住了十余年。他一边教授弟子，一边写下大量改革著作，其中就有阐述地方官为政之道的《牧民心书》。这座山多茶树，他便以山名茶山为号。原来的草屋后来改建成了瓦房。请找一找他汲水的泉眼、煮茶的平石，以及相传他亲手刻下姓氏的岩壁。一条林间小路通往白莲寺，他的僧人好友当年就住在那里。
  es:
    name: Casa Dasan Chodang
    description: Desterrado en la persecución anticatólica de 1801, el erudito Jeong Yak-yong pasó una década en esta ladera desde 1808. Enseñó y escribió numerosos tratados de reforma, entre ellos el Mongmin Simseo, su manual del buen gobierno local. Su seudónimo, Dasan, significa montaña del té, por este mismo monte. La cabaña de paja se reconstruyó después con tejas. Busque su manantial, la piedra plana donde preparaba el té y la roca en la que, según se dice, grabó su apellido. Un sendero lleva al templo Baengnyeonsa, donde vivía un monje amigo suyo.
  pt:
    name: Casa Dasan Chodang
    description: Exilado na perseguição anticatólica de 1801, o erudito Jeong Yak-yong passou uma década nesta encosta a partir de 1808. Deu aulas e escreveu inúmeros tratados de reforma, entre eles o Mongmin Simseo, seu manual do bom governo local. Seu pseudônimo, Dasan, significa montanha do chá, por causa deste mesmo morro. A cabana de palha foi depois refeita com telhas. Procure a nascente, a pedra plana onde ele preparava chá e a rocha em que teria gravado seu sobrenome. Uma trilha leva ao templo Baengnyeonsa, onde vivia um monge amigo seu.
  vi:
    name: Thảo đường Dasan Chodang
    description: Bị lưu đày trong cuộc bức hại Công giáo năm 1801, học giả Jeong Yak-yong sống mười năm trên sườn núi này kể từ 1808. Ông dạy học và viết rất nhiều sách cải cách, trong đó có Mục dân tâm thư, cẩm nang cho quan địa phương thanh liêm. Hiệu Dasan của ông nghĩa là núi trà, lấy từ chính ngọn núi này. Nhà tranh xưa về sau được dựng lại bằng mái ngói. Hãy tìm mạch nước, phiến đá ông đun trà và vách đá tương truyền ông khắc họ mình. Đường rừng dẫn sang chùa Baengnyeonsa, nơi nhà sư bạn ông từng ở.
  th:
    name: เรือนทาซันโชดัง
    description: ปราชญ์ชองยักยงถูกเนรเทศในการกวาดล้างชาวคาทอลิกเมื่อ ค.ศ. 1801 และมาอยู่บนไหล่เขานี้ราวสิบปีตั้งแต่ ค.ศ. 1808 ท่านสอนศิษย์และเขียนตำราปฏิรูปมากมาย รวมถึงมงมินชิมซอ คู่มือการปกครองท้องถิ่นอย่างซื่อตรง นามปากกาทาซันแปลว่าภูเขาชา มาจากเขาลูกนี้เอง กระท่อมมุงฟางเดิมได้รับการสร้างใหม่เป็นหลังคากระเบื้อง ลองหาตาน้ำ แผ่นหินที่ท่านใช้ต้มชา และผาที่เล่ากันว่าท่านสลักแซ่ของตนไว้ มีทางเดินป่าไปยังวัดแพงนยอนซา ที่พำนักของภิกษุผู้เป็นสหายของท่าน
  id:
    name: Pondok Dasan Chodang
    description: Setelah diasingkan dalam penindasan umat Katolik tahun 1801, cendekiawan Jeong Yak-yong tinggal satu dasawarsa di lereng ini sejak 1808. Ia mengajar dan menulis banyak kitab pembaruan, termasuk Mongmin Simseo, panduan pemerintahan daerah yang jujur. Nama penanya, Dasan, berarti gunung teh, diambil dari bukit ini. Pondok jeraminya kemudian dibangun ulang dengan genting. Carilah mata airnya, batu datar tempat ia menyeduh teh, dan tebing yang konon ia pahati nama marganya. Jalur hutan menuju Kuil Baengnyeonsa, kediaman biksu sahabatnya.
