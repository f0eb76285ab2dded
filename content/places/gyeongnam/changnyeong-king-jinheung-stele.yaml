id: tour-128678
region: gyeongnam
lat: 35.540841
lng: 128.502543
address: 경상남도 창녕군 창녕읍
importance: 2
category: history
placeType: monument
designation: national-treasure
era: silla
texts:
  ko:
    name: 창녕 신라 진흥왕 척경비
    description: '561년 신라 진흥왕은 새로 차지한 가야 땅 창녕에 신하들을 모으고 이 비를 세웠습니다. 이듬해 낙동강 건너의 대가야가 신라에 무너졌습니다. 받침돌도 지붕돌도 없이 자연석 한 면을 갈아 스물일곱 줄을 새겼습니다. 앞부분은 닳았지만 왕을 따라온 이들의 이름과 관직을 적은 뒷부분은 읽을 수 있습니다. 화왕산 기슭에서 소풍 온 학생이 발견해 1924년 이 공원으로 옮겼습니다. 돌의 생김새를 따라 글을 둘러싼 테두리 선을 찾아보십시오.'
  en:
    name: King Jinheung's Stele in Changnyeong
    description: In 561 King Jinheung of Silla gathered his officials in Changnyeong, newly taken from Gaya, and set up this stone. The next year Daegaya, across the Nakdong River, fell to him. Twenty-seven columns of text cover one smoothed face of a natural boulder. The opening has worn away, but the names and ranks of the king's companions can still be read. Found by a pupil on a school outing, it was moved here in 1924. Look for the border line that follows the rock's shape.
  ja:
    name: 昌寧新羅真興王拓境碑
    description: '561年、新羅の真興王は新たに手に入れた伽耶の地、昌寧に臣下を集めてこの碑を建てました。翌年には洛東江の対岸の大伽耶が新羅に滅ぼされます。自然石の一面を磨き、27行の文を刻んだものです。前半はすり減っていますが、王に従った人々の名前と官職を記した後半は今も読めます。遠足に来た生徒が見つけ、1924年にこの公園へ移されました。石の形に沿って文字を囲む枠の線を探してみてください。'
  zh-Hans:
    name: 昌宁新罗真兴王拓境碑
    description: '561年，新罗真兴王在刚从伽倻手中取得的昌宁召集群臣，立下此碑。第二年，洛东江对岸的大伽倻便被新罗所灭。碑用天然巨石磨平一面，刻有二十七行文字。前半部分已经磨损，记录随行人员姓名和官职的后半部分仍可辨读。它由一名郊游的学生发现，1924年移到这座公园。请找一找顺着石头轮廓围住碑文的边线。'
  es:
    name: Estela del rey Jinheung en Changnyeong
    description: En 561, el rey Jinheung de Silla reunió a sus funcionarios en Changnyeong, recién arrebatada a Gaya, y erigió esta piedra. Al año siguiente conquistó Daegaya, al otro lado del río Nakdong. Veintisiete columnas de texto cubren la cara alisada de una roca natural. El comienzo se ha borrado, pero aún se leen los nombres y rangos del séquito. La descubrió un escolar durante una excursión y se trasladó aquí en 1924. Busque la línea que enmarca el texto siguiendo la forma de la roca.
  pt:
    name: Estela do rei Jinheung em Changnyeong
    description: Em 561, o rei Jinheung de Silla reuniu seus oficiais em Changnyeong, recém-tomada de Gaya, e ergueu esta pedra. No ano seguinte conquistou Daegaya, do outro lado do rio Nakdong. Vinte e sete colunas de texto cobrem a face alisada de uma rocha natural. O início se apagou, mas ainda se leem os nomes e cargos da comitiva. Achada por um aluno num passeio escolar, ela foi trazida para cá em 1924. Procure a linha que emoldura o texto acompanhando o formato da rocha.
  vi:
    name: Bia vua Jinheung ở Changnyeong
    description: Năm 561, vua Jinheung của Silla triệu tập quần thần tại Changnyeong, vùng đất vừa chiếm từ Gaya, và dựng tấm bia này. Năm sau, Daegaya bên kia sông Nakdong rơi vào tay ông. Hai mươi bảy dòng chữ phủ kín một mặt được mài nhẵn của tảng đá tự nhiên. Phần đầu đã mòn, nhưng tên và chức tước của đoàn tùy tùng vẫn còn đọc được. Bia do một học sinh đi dã ngoại phát hiện và được dời về đây năm 1924. Hãy tìm đường viền bao quanh văn bia, uốn theo hình dáng tảng đá.
  th:
    name: ศิลาจารึกพระเจ้าชินฮึงแห่งชางนยอง
    description: ใน ค.ศ. 561 พระเจ้าชินฮึงแห่งชิลลาทรงเรียกขุนนางมาชุมนุมที่ชางนยองซึ่งเพิ่งยึดได้จากคายา และตั้งศิลานี้ขึ้น ปีถัดมาแทคายาที่อยู่อีกฝั่งแม่น้ำนักดงก็ตกเป็นของพระองค์ ข้อความ 27 แถวสลักบนหินธรรมชาติที่ขัดเรียบด้านหนึ่ง ตอนต้นลบเลือนไปแล้ว แต่ชื่อและตำแหน่งของผู้ตามเสด็จยังอ่านได้ นักเรียนที่มาทัศนศึกษาเป็นผู้พบ และศิลาถูกย้ายมาที่นี่ใน ค.ศ. 1924 ลองมองหาเส้นกรอบที่ล้อมข้อความไปตามรูปทรงของหิน
  id:
    name: Prasasti Raja Jinheung di Changnyeong
    description: Pada 561, Raja Jinheung dari Silla mengumpulkan pejabatnya di Changnyeong, yang baru direbut dari Gaya, dan mendirikan batu ini. Tahun berikutnya ia menaklukkan Daegaya di seberang Sungai Nakdong. Dua puluh tujuh lajur tulisan memenuhi satu sisi batu alam yang dihaluskan. Bagian awalnya sudah aus, tetapi nama dan pangkat para pengiring raja masih terbaca. Prasasti ini ditemukan seorang murid saat darmawisata dan dipindahkan ke sini pada 1924. Carilah garis bingkai yang mengikuti bentuk batunya.
