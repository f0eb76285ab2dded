id: khs-2333100360000
region: gyeonggi
lat: 37.399062
lng: 127.452808
address: 경기도 여주시 산북면 후리 산53-1번지
importance: 2
category: history
placeType: tomb
designation: provincial-heritage
era: goryeo
texts:
  ko:
    name: 서희장군묘
    description: 장군이라 불리지만, 서희의 가장 큰 승리는 말로 거둔 것이었습니다. 993년 거란의 대군이 쳐들어와 조정에서 땅을 떼어 주자는 말이 나오자, 그는 적진으로 들어가 고려가 고구려를 이은 나라임을 내세웠습니다. 거란군은 물러갔고 고려는 오히려 압록강까지 영토를 넓혔습니다. 산비탈을 세 단으로 다듬은 묘역에는 서희와 부인의 봉분이 나란히 놓여 있습니다. 둘레돌을 두른 네모난 봉분은 고려 무덤의 특징입니다. 홀을 쥔 문인석과 긴 칼을 든 무인석도 살펴보시기 바랍니다.
  en:
    name: Tomb of Seo Hui
    description: Seo Hui is called a general, but he won his greatest victory with words. When the Khitans invaded in 993 and the court talked of giving up land, he entered the enemy camp and argued that Goryeo was the heir of Goguryeo. The army withdrew, and Goryeo gained territory up to the Yalu River. He and his wife lie side by side on a slope cut into three terraces. Notice the rectangular, stone-edged mounds typical of Goryeo, and the stone attendants holding tablets and long swords.
  ja:
    name: 徐熙将軍墓
    description: 将軍と呼ばれますが、徐熙の最大の勝利は言葉で得たものでした。993年に契丹が侵攻し、朝廷で領土を譲る案が出ると、敵陣に赴いて高麗は高句麗の後継だと説きました。契丹軍は退き、高麗はかえって鴨緑江まで領土を広げます。斜面を三段に整えた墓域には、夫妻の墳丘が並んでいます。石で縁取った四角い墳丘は高麗の墓の特徴です。笏を持つ文人石と、長い剣を持つ武人石にもご注目ください。
  zh-Hans:
    name: 徐熙将军墓
    description: 徐熙虽被称为将军，最大的胜利却是靠口才赢得的。993年契丹入侵，朝中有人主张割地，他亲赴敌营，力陈高丽是高句丽的继承者。契丹军随即撤退，高丽反而把疆域拓展到鸭绿江边。墓地依山坡修成三层，他与夫人的坟丘并排而立。请留意高丽墓葬特有的方形护石坟丘，以及手持笏板和长剑的文武石人。
  es:
    name: Tumba de Seo Hui
    description: A Seo Hui lo llaman general, pero su mayor victoria la ganó con palabras. Cuando los kitanes invadieron en 993 y la corte pensaba ceder tierras, entró en el campamento enemigo y sostuvo que Goryeo era el heredero de Goguryeo. El ejército se retiró y Goryeo ganó territorio hasta el río Yalu. Él y su esposa yacen juntos en una ladera de tres terrazas. Fíjese en los túmulos rectangulares bordeados de piedra, típicos de Goryeo, y en las estatuas con tablillas y largas espadas.
  pt:
    name: Túmulo de Seo Hui
    description: Seo Hui é chamado de general, mas sua maior vitória veio das palavras. Quando os khitans invadiram em 993 e a corte cogitava ceder terras, ele entrou no acampamento inimigo e sustentou que Goryeo era o herdeiro de Goguryeo. O exército se retirou, e Goryeo ganhou território até o rio Yalu. Ele e a esposa jazem lado a lado numa encosta de três patamares. Repare nos montes retangulares com borda de pedra, típicos de Goryeo, e nas estátuas com tabuletas e longas espadas.
  vi:
    name: Mộ Seo Hui
    description: Seo Hui được gọi là tướng quân, nhưng chiến thắng lớn nhất của ông lại giành bằng lời nói. Năm 993, khi quân Khiết Đan xâm lược và triều đình bàn chuyện cắt đất, ông vào trại địch, lập luận rằng Goryeo là nước kế thừa Goguryeo. Địch rút quân, còn Goryeo mở rộng bờ cõi đến sông Áp Lục. Ông và phu nhân nằm cạnh nhau trên sườn đồi chia ba bậc. Hãy để ý nấm mộ chữ nhật viền đá đặc trưng thời Goryeo, cùng các tượng quan cầm hốt và trường kiếm.
  th:
    name: สุสานซอฮี
    description: ซอฮีได้ชื่อว่าเป็นแม่ทัพ แต่ชัยชนะยิ่งใหญ่ที่สุดของเขาได้มาด้วยวาจา เมื่อชาวชี่ตันบุกมาใน ค.ศ. 993 และราชสำนักคิดจะยกดินแดนให้ เขาเข้าไปในค่ายศัตรูและยืนยันว่าโครยอคือผู้สืบทอดโคกูรยอ ข้าศึกถอยทัพ ส่วนโครยอกลับได้ดินแดนไปจนถึงแม่น้ำยาลู่ เขากับภรรยาฝังอยู่เคียงกันบนลาดเขาที่ปรับเป็นสามชั้น ลองสังเกตเนินสุสานสี่เหลี่ยมขอบหินแบบโครยอ และรูปสลักขุนนางที่ถือแผ่นป้ายกับดาบยาว
  id:
    name: Makam Seo Hui
    description: Seo Hui disebut jenderal, tetapi kemenangan terbesarnya diraih dengan kata-kata. Ketika bangsa Khitan menyerbu pada 993 dan istana hendak menyerahkan wilayah, ia mendatangi perkemahan musuh dan menegaskan bahwa Goryeo adalah pewaris Goguryeo. Musuh mundur, dan Goryeo justru memperoleh wilayah hingga Sungai Yalu. Ia dan istrinya terbaring berdampingan di lereng berundak tiga. Perhatikan gundukan persegi bertepi batu khas Goryeo, serta arca pengiring yang memegang bilah upacara dan pedang panjang.
