id: tour-127466
region: seoul
lat: 37.502211
lng: 127.102864
address: 서울특별시 송파구 가락로7길 21
importance: 2
category: history
placeType: tomb
designation: historic-site
era: baekje
petPolicy: partial
texts:
  ko:
    name: 석촌동 고분군
    description: 서울은 조선보다 훨씬 앞서 475년까지 백제의 도읍이었습니다. 주택가 한가운데의 이 계단식 돌무덤들이 그 증거입니다. 가장 큰 3호분은 한 변이 약 50미터로, 백제의 전성기를 이끈 4세기 근초고왕의 무덤으로 보는 학자가 많습니다. 돌을 층층이 쌓은 방식이 고구려의 무덤과 닮아, 백제를 세운 이들이 북쪽에서 내려왔다는 건국 이야기를 뒷받침합니다. 낮은 돌 단 너머로 롯데월드타워가 솟은 자리를 찾으면 천육백 년의 시간이 한 장면에 담깁니다.
  en:
    name: Seokchon-dong Ancient Tombs
    description: Long before Joseon, Seoul was the capital of the Baekje kingdom, until 475. These stepped stone tombs in a residential neighbourhood are the evidence. The largest, Tomb Three, is about fifty metres long, and many scholars link it to Geunchogo, the fourth-century king who led Baekje at its height. The layered construction resembles tombs of Goguryeo, supporting the tradition that Baekje's founders came from the north. Find the spot where Lotte World Tower rises behind the low terraces, and sixteen centuries fit in one view.
  ja:
    name: 石村洞古墳群
    description: ソウルは朝鮮王朝よりはるか昔、475年まで百済の都でした。住宅街に残るこの階段状の積石塚が、その証しです。最大の三号墳は一辺が約50メートルあり、百済の最盛期を築いた4世紀の近肖古王の墓とみる研究者が多くいます。石を段状に積む造りは高句麗の墓に似ており、建国者が北から来たという伝承を裏づけます。低い石段の向こうにロッテワールドタワーがそびえる場所を探せば、千六百年の時が一つの景色に収まります。
  zh-Hans:
    name: 石村洞古坟群
    description: 早在朝鲜王朝之前，首尔就是百济的都城，直到475年为止。住宅区里的这些阶梯状积石冢便是证据。最大的三号坟边长约五十米，许多学者认为墓主是4世纪带领百济走向鼎盛的近肖古王。层层垒石的做法与高句丽墓葬相似，印证了百济建国者来自北方的传说。请找一个能看到乐天世界塔从低矮石台后升起的位置，一千六百年的时光便同在一个画面里。
  es:
    name: Tumbas antiguas de Seokchon-dong
    description: 'Mucho antes de Joseon, Seúl fue capital del reino de Baekje, hasta el año 475. Lo prueban estas tumbas escalonadas de piedra en pleno barrio residencial. La mayor, la número tres, mide unos cincuenta metros, y muchos expertos la vinculan a Geunchogo, el rey que llevó Baekje a su apogeo en el siglo cuarto. Su construcción recuerda a las tumbas de Goguryeo y apoya la tradición de que los fundadores vinieron del norte. Busque el punto donde la Torre Lotte World asoma tras las terrazas: dieciséis siglos en una sola vista.'
  pt:
    name: Túmulos antigos de Seokchon-dong
    description: 'Muito antes de Joseon, Seul foi capital do reino de Baekje, até o ano 475. A prova são estes túmulos de pedra em degraus, em pleno bairro residencial. O maior, o número três, mede uns cinquenta metros, e muitos estudiosos o associam a Geunchogo, rei que levou Baekje ao auge no século quarto. A construção lembra os túmulos de Goguryeo e reforça a tradição de que os fundadores vieram do norte. Procure o ponto em que a Lotte World Tower surge atrás dos terraços: dezesseis séculos numa só vista.'
  vi:
    name: Quần thể mộ cổ Seokchon-dong
    description: Rất lâu trước thời Joseon, Seoul đã là kinh đô của vương quốc Baekje cho đến năm 475. Những ngôi mộ đá giật cấp giữa khu dân cư này là bằng chứng. Mộ số ba lớn nhất, dài khoảng năm mươi mét, được nhiều học giả cho là của Geunchogo, vị vua đưa Baekje tới cực thịnh vào thế kỷ 4. Cách xếp đá giống mộ Goguryeo, củng cố truyền thuyết rằng những người lập quốc đến từ phương bắc. Hãy tìm chỗ thấy tháp Lotte World vươn lên sau các bậc đá, và mười sáu thế kỷ sẽ nằm trong một khung hình.
  th:
    name: กลุ่มสุสานโบราณซอกชนดง
    description: นานก่อนยุคโชซอน โซลเคยเป็นเมืองหลวงของอาณาจักรแพ็กเจจนถึง ค.ศ. 475 สุสานหินขั้นบันไดกลางย่านที่อยู่อาศัยนี้คือหลักฐาน สุสานหมายเลขสามซึ่งใหญ่ที่สุดยาวราวห้าสิบเมตร นักวิชาการหลายคนเชื่อว่าเป็นของพระเจ้าคึนโชโก ผู้นำแพ็กเจสู่ยุครุ่งเรืองในศตวรรษที่ 4 วิธีก่อหินคล้ายสุสานของโคกูรยอ จึงสนับสนุนตำนานว่าผู้ก่อตั้งมาจากทางเหนือ ลองหามุมที่ล็อตเต้เวิลด์ทาวเวอร์โผล่พ้นชั้นหิน แล้วเวลาสิบหกศตวรรษจะอยู่ในภาพเดียว
  id:
    name: Makam Kuno Seokchon-dong
    description: Jauh sebelum Joseon, Seoul adalah ibu kota Kerajaan Baekje hingga tahun 475. Makam batu berundak di tengah permukiman ini buktinya. Yang terbesar, Makam Tiga, panjangnya sekitar lima puluh meter, dan banyak ahli mengaitkannya dengan Geunchogo, raja abad ke-4 yang membawa Baekje ke puncak kejayaan. Susunannya mirip makam Goguryeo, mendukung kisah bahwa para pendiri Baekje datang dari utara. Carilah titik tempat Menara Lotte World menjulang di balik undakan, dan enam belas abad pun terangkum dalam satu pandangan.
