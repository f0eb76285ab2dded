id: tour-250331
region: jeonbuk
lat: 35.81382
lng: 127.149284
address: 전북특별자치도 전주시 완산구 태조로 51
importance: 3
category: history
placeType: church
designation: historic-site
era: colonial-period
texts:
  ko:
    name: 전동성당
    description: '1791년 천주교 신자 윤지충과 권상연은 조상 제사를 거부했다는 이유로 전주 남문 밖인 이곳에서 처형되어 한국 천주교의 첫 순교자가 되었습니다. 한 세기 남짓 뒤인 20세기 초, 프랑스 선교사들이 그 자리에 이 성당을 세웠습니다. 기초에는 헐린 전주 성벽의 돌이 쓰였다고 전합니다. 붉은 벽돌과 회색 벽돌로 쌓은 로마네스크식 둥근 아치와 그 위의 비잔틴풍 돔 세 개를 살펴보시기 바랍니다. 길 건너에는 신앙을 금했던 왕조의 사당, 경기전이 있습니다.'
  en:
    name: Jeondong Catholic Church
    description: In 1791, Yun Ji-chung and Gwon Sang-yeon were executed here, outside Jeonju's south gate, for rejecting ancestral rites, becoming Korea's first Catholic martyrs. In the early twentieth century, French missionaries raised this church on the spot, reportedly laying its foundations with stones from the demolished city wall. Look for round Romanesque arches in red and grey brick, crowned by three Byzantine-style domes. Just across the street stands Gyeonggijeon, a shrine of the very dynasty that once banned the faith.
  ja:
    name: 殿洞聖堂
    description: '1791年、尹持忠と権尚然は祖先の祭祀を拒んだとして全州の南門の外にあたるこの地で処刑され、韓国カトリック最初の殉教者となりました。20世紀初め、フランス人宣教師たちがその跡にこの聖堂を建てました。基礎には、取り壊された全州の城壁の石が使われたと伝わります。赤と灰色のれんがで築いたロマネスク様式の丸いアーチと、その上の三つのビザンチン風ドームをご覧ください。通りの向かいには、かつてこの信仰を禁じた王朝の廟、慶基殿があります。'
  zh-Hans:
    name: 殿洞圣堂
    description: '1791年，尹持忠和权尚然因拒绝祭祖，在全州南门外的这片土地上被处死，成为韩国天主教最早的殉道者。20世纪初，法国传教士在原址建起这座教堂，据说地基用的是拆除全州城墙所得的石料。请看红砖与灰砖砌成的罗马式圆拱，以及上方三座拜占庭风格的穹顶。一街之隔就是庆基殿，它供奉的正是当年禁止这一信仰的王朝的开国之君。'
  es:
    name: Iglesia Católica de Jeondong
    description: En 1791, Yun Ji-chung y Gwon Sang-yeon fueron ejecutados aquí, fuera de la puerta sur de Jeonju, por rechazar los ritos ancestrales, y se convirtieron en los primeros mártires católicos de Corea. A comienzos del siglo veinte, misioneros franceses levantaron esta iglesia en el lugar, según se cuenta sobre piedras de la muralla derribada. Fíjese en los arcos románicos de ladrillo rojo y gris, coronados por tres cúpulas de aire bizantino. Justo enfrente está Gyeonggijeon, santuario de la misma dinastía que prohibió esta fe.
  pt:
    name: Igreja Católica de Jeondong
    description: Em 1791, Yun Ji-chung e Gwon Sang-yeon foram executados aqui, fora do portão sul de Jeonju, por rejeitarem os ritos ancestrais, tornando-se os primeiros mártires católicos da Coreia. No início do século vinte, missionários franceses ergueram esta igreja no local, segundo se conta sobre pedras da muralha demolida. Repare nos arcos românicos de tijolo vermelho e cinza, coroados por três cúpulas de estilo bizantino. Do outro lado da rua fica Gyeonggijeon, santuário da mesma dinastia que proibiu essa fé.
  vi:
    name: Nhà thờ Jeondong
    description: Năm 1791, Yun Ji-chung và Gwon Sang-yeon bị xử tử tại đây, bên ngoài cổng nam Jeonju, vì từ chối cúng tế tổ tiên, và trở thành những vị tử đạo Công giáo đầu tiên của Hàn Quốc. Đầu thế kỷ hai mươi, các thừa sai Pháp dựng nhà thờ ngay trên đất ấy, tương truyền lấy đá từ tường thành bị phá để làm móng. Hãy ngắm các vòm tròn kiểu Roman bằng gạch đỏ và xám, bên trên là ba mái vòm kiểu Byzantine. Ngay bên kia đường là Gyeonggijeon, ngôi đền của chính vương triều từng cấm đạo.
  th:
    name: โบสถ์คาทอลิกชอนดง
    description: ใน ค.ศ. 1791 ยุนจีชุงและควอนซังยอนถูกประหารตรงนี้ นอกประตูเมืองทิศใต้ของชอนจู เพราะไม่ยอมเซ่นไหว้บรรพบุรุษ และกลายเป็นมรณสักขีคาทอลิกกลุ่มแรกของเกาหลี ต้นศตวรรษที่ยี่สิบมิชชันนารีฝรั่งเศสสร้างโบสถ์ขึ้นบนที่แห่งนั้น เล่ากันว่าฐานรากใช้หินจากกำแพงเมืองที่ถูกรื้อ ลองดูซุ้มโค้งแบบโรมาเนสก์ที่ก่อด้วยอิฐแดงและเทา กับโดมแบบไบแซนไทน์สามยอดด้านบน ฝั่งตรงข้ามถนนคือคยองกีจอน ศาลของราชวงศ์ที่เคยสั่งห้ามศาสนานี้
  id:
    name: Gereja Katolik Jeondong
    description: Pada 1791, Yun Ji-chung dan Gwon Sang-yeon dihukum mati di sini, di luar gerbang selatan Jeonju, karena menolak ritus leluhur, dan menjadi martir Katolik pertama Korea. Pada awal abad kedua puluh, misionaris Prancis mendirikan gereja ini di tempat yang sama, konon dengan fondasi dari batu tembok kota yang dibongkar. Perhatikan lengkung Romanesk dari bata merah dan kelabu, yang dimahkotai tiga kubah bergaya Bizantium. Tepat di seberang jalan berdiri Gyeonggijeon, kuil milik dinasti yang pernah melarang agama ini.
