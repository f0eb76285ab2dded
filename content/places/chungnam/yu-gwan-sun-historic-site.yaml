id: tour-125926
region: chungnam
lat: 36.76009
lng: 127.308368
address: 충청남도 천안시 동남구 병천면 유관순길 38
importance: 2
category: history
placeType: historic-site
designation: historic-site
era: colonial-period
texts:
  ko:
    name: 유관순 열사 유적
    description: '1919년 서울에서 만세 시위에 나섰던 이화학당 학생 유관순은 학교가 문을 닫자 고향으로 내려왔습니다. 뒷산에서 올린 봉화를 신호로 이튿날인 4월 1일 아우내 장터에 사람들이 모여 독립을 외쳤습니다. 일본 헌병의 진압으로 부모를 포함한 열아홉 명이 숨졌고, 열사도 고문 끝에 이듬해 감옥에서 세상을 떠났습니다. 서울의 무덤은 개발 과정에서 사라져, 1972년에 세운 이곳 사당이 추모의 자리가 되었습니다. 산길을 따라 봉화대와 생가까지 걸어 볼 수 있습니다.'
  en:
    name: Yu Gwan-sun Historic Site
    description: In 1919, the schoolgirl Yu Gwan-sun joined the independence protests in Seoul, then came home when her school was closed. A beacon on this hill signalled the rally at Aunae market on the first of April. Japanese military police killed nineteen people, including both her parents, and she died in prison the next year after torture. Her grave in Seoul was lost to development, so this shrine, built in 1972, is where people remember her. A hill path leads to the beacon and her birthplace.
  ja:
    name: 柳寛順烈士遺跡
    description: '1919年、ソウルで独立運動に加わった女学生の柳寛順は、学校が閉鎖されると故郷へ戻りました。裏山ののろしを合図に、4月1日、アウネの市場に人々が集まって独立を叫びました。日本の憲兵の鎮圧で両親を含む十九人が亡くなり、本人も拷問の末、翌年に獄中で世を去りました。ソウルの墓は開発の中で失われ、1972年に建てられたこの祠堂が追悼の場となっています。山道をたどると、のろし台と生家まで歩けます。'
  zh-Hans:
    name: 柳宽顺烈士遗址
    description: '1919年，女学生柳宽顺在首尔参加独立示威，学校被关闭后回到家乡。以后山的烽火为号，人们于4月1日聚集到并川的集市高呼独立。日本宪兵的镇压造成十九人死亡，其中有她的父母，她本人也在遭受酷刑后于次年死在狱中。她在首尔的坟墓因城市开发而湮没，1972年建成的这座祠堂便成了追思之地。沿山路可以走到烽火台和她的故居。'
  es:
    name: Sitio Histórico de Yu Gwan-sun
    description: En 1919, la estudiante Yu Gwan-sun se unió a las protestas independentistas de Seúl y volvió a casa cuando cerraron su escuela. Una hoguera en esta colina anunció la manifestación del primero de abril en el mercado de Aunae. La policía militar japonesa mató a diecinueve personas, entre ellas sus padres, y ella murió en prisión al año siguiente tras sufrir torturas. Su tumba en Seúl se perdió con la urbanización, y hoy se la recuerda en este santuario de 1972. Un sendero lleva a la almenara y a su casa natal.
  pt:
    name: Sítio Histórico de Yu Gwan-sun
    description: Em 1919, a estudante Yu Gwan-sun aderiu aos protestos pela independência em Seul e voltou para casa quando sua escola foi fechada. Uma fogueira nesta colina anunciou o ato de primeiro de abril no mercado de Aunae. A polícia militar japonesa matou dezenove pessoas, incluindo seus pais, e ela morreu na prisão no ano seguinte, após ser torturada. Seu túmulo em Seul se perdeu com a urbanização, e hoje ela é lembrada neste santuário de 1972. Uma trilha leva ao local da fogueira e à sua casa natal.
  vi:
    name: Di tích Yu Gwan-sun
    description: Năm 1919, nữ sinh Yu Gwan-sun tham gia biểu tình đòi độc lập ở Seoul, rồi về quê khi trường bị đóng cửa. Ngọn lửa hiệu trên đồi này báo cuộc tập hợp tại chợ Aunae ngày 1 tháng 4. Hiến binh Nhật giết mười chín người, trong đó có cha mẹ cô, còn cô qua đời trong ngục năm sau vì bị tra tấn. Mộ cô ở Seoul thất lạc khi đô thị mở rộng, nên ngôi đền xây năm 1972 này là nơi tưởng niệm. Lối mòn trên đồi dẫn đến đài lửa và ngôi nhà cô chào đời.
  th:
    name: อนุสรณ์สถานยูควันซุน
    description: ใน ค.ศ. 1919 นักเรียนหญิงยูควันซุนร่วมประท้วงเรียกร้องเอกราชในโซล แล้วกลับบ้านเกิดเมื่อโรงเรียนถูกปิด ไฟสัญญาณบนเขานี้นัดผู้คนมาชุมนุมที่ตลาดอาอูแนในวันที่ 1 เมษายน สารวัตรทหารญี่ปุ่นสังหารผู้คนสิบเก้าคนรวมทั้งพ่อแม่ของเธอ ส่วนเธอถูกทรมานและเสียชีวิตในคุกปีถัดมา หลุมศพในโซลสูญหายไปกับการพัฒนาเมือง ศาลที่สร้างใน ค.ศ. 1972 นี้จึงเป็นที่รำลึกถึงเธอ มีทางเดินเขาไปยังแท่นไฟสัญญาณและบ้านที่เธอเกิด
  id:
    name: Situs Bersejarah Yu Gwan-sun
    description: Pada 1919, siswi bernama Yu Gwan-sun ikut berunjuk rasa menuntut kemerdekaan di Seoul, lalu pulang ketika sekolahnya ditutup. Api isyarat di bukit ini menandai aksi di Pasar Aunae pada 1 April. Polisi militer Jepang menewaskan sembilan belas orang, termasuk kedua orang tuanya, dan ia meninggal di penjara tahun berikutnya setelah disiksa. Makamnya di Seoul hilang akibat pembangunan, sehingga ia dikenang di bangunan peringatan dari tahun 1972 ini. Jalan setapak menuju menara api dan rumah kelahirannya.
