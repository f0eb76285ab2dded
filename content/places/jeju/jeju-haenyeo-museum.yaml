id: tour-130857
region: jeju
lat: 33.523552
lng: 126.863437
address: 제주특별자치도 제주시 구좌읍 해녀박물관길 26
importance: 2
category: culture
placeType: museum
closedWeekdays: [monday]
texts:
  ko:
    name: 제주해녀박물관
    description: 제주의 해녀는 산소통 없이 숨을 참고 바다에 들어가 전복과 소라, 미역을 땁니다. 이 박물관의 전시품은 해녀들이 직접 기증한 것으로, 실제로 살던 집 한 채도 옮겨 놓았습니다. 고무옷이 나오기 전에 입던 얇은 무명 물옷과, 물 위에서 몸을 기대던 둥근 테왁을 찾아보십시오. 돌담을 두른 불턱은 언 몸을 녹이며 물질을 가르치던 자리입니다. 바깥의 기념탑은 1932년 일제의 수탈에 맞선 해녀들을 기립니다.
  en:
    name: Jeju Haenyeo Museum
    description: Jeju's women divers, the haenyeo, gather abalone, conch and seaweed on a single breath, without air tanks. They donated the objects in this museum themselves, including an entire house. Look for the thin cotton suits worn before rubber arrived, and for the round floats on which the women rest between dives. The stone-walled fireplace, called a bulteok, is where they warmed themselves and trained beginners. Outside, a memorial tower honours the divers who stood up to colonial exploitation in 1932.
  ja:
    name: 済州海女博物館
    description: 済州の海女は酸素ボンベを使わず、息を止めて潜り、アワビやサザエ、ワカメを採ります。この博物館の展示品は海女たち自身が寄贈したもので、実際に暮らした家も一軒移されています。ゴムのスーツが広まる前の薄い木綿の磯着と、水面で体を預ける丸い浮きを探してみてください。石垣で囲んだ火たき場のプルトクは、冷えた体を温め、後輩に技を教えた場所です。屋外の記念塔は、1932年に植民地下の搾取に立ち向かった海女たちをたたえています。
  zh-Hans:
    name: 济州海女博物馆
    description: 济州海女不背氧气瓶，只凭一口气潜入海中，采集鲍鱼、海螺和海带。馆内的展品都由海女亲自捐赠，其中还有一整座她们住过的房子。请留意橡胶潜水服出现之前穿的单薄棉布衣，以及浮出水面时用来倚靠休息的圆形浮球。石墙围起的火塘是她们烤火取暖、向新手传授技艺的地方。馆外的纪念塔纪念1932年奋起反抗殖民剥削的海女。
  es:
    name: Museo de las Haenyeo de Jeju
    description: Las haenyeo, las buceadoras de Jeju, recogen abulones, caracolas y algas a pulmón, sin botellas de aire. Ellas mismas donaron los objetos de este museo, incluida una casa entera. Busque los finos trajes de algodón anteriores a los de goma y los flotadores redondos en los que descansan entre inmersiones. El hogar rodeado de piedras, llamado bulteok, era donde entraban en calor y enseñaban a las principiantes. Fuera, un monumento honra a las buceadoras que se enfrentaron a la explotación colonial en 1932.
  pt:
    name: Museu das Haenyeo de Jeju
    description: As haenyeo, mergulhadoras de Jeju, coletam abalones, búzios e algas num só fôlego, sem cilindros de ar. Elas mesmas doaram os objetos deste museu, incluindo uma casa inteira. Procure os finos trajes de algodão usados antes dos de borracha e as boias redondas em que descansam entre os mergulhos. A fogueira cercada de pedras, chamada bulteok, era onde se aqueciam e ensinavam as iniciantes. Do lado de fora, um monumento homenageia as mergulhadoras que enfrentaram a exploração colonial em 1932.
  vi:
    name: Bảo tàng Hải nữ Jeju
    description: Các hải nữ Jeju nín thở lặn xuống biển bắt bào ngư, ốc và hái rong mà không dùng bình dưỡng khí. Chính họ đã hiến tặng hiện vật cho bảo tàng này, kể cả nguyên một ngôi nhà. Hãy tìm bộ đồ lặn bằng vải bông mỏng dùng trước khi có đồ cao su, và chiếc phao tròn để tựa nghỉ giữa các lần lặn. Bếp lửa quây tường đá gọi là bulteok là nơi họ sưởi ấm và dạy nghề cho người mới. Bên ngoài, đài tưởng niệm tôn vinh những hải nữ đã đứng lên chống ách bóc lột thực dân năm 1932.
  th:
    name: พิพิธภัณฑ์แฮนยอเชจู
    description: แฮนยอหรือหญิงนักดำน้ำแห่งเชจูกลั้นหายใจลงไปเก็บหอยเป๋าฮื้อ หอยสังข์ และสาหร่ายโดยไม่ใช้ถังอากาศ พวกเธอบริจาคสิ่งของในพิพิธภัณฑ์นี้ด้วยตนเอง รวมถึงบ้านทั้งหลัง ลองมองหาชุดผ้าฝ้ายบางที่ใช้ก่อนมีชุดยาง และทุ่นกลมสำหรับเกาะพักระหว่างดำน้ำ ลานก่อไฟล้อมกำแพงหินที่เรียกว่าพุลท็อกเป็นที่ผิงไฟและสอนวิชาแก่มือใหม่ ด้านนอกมีอนุสาวรีย์รำลึกถึงเหล่านักดำน้ำที่ลุกขึ้นต่อต้านการขูดรีดของเจ้าอาณานิคมใน ค.ศ. 1932
  id:
    name: Museum Haenyeo Jeju
    description: Haenyeo, perempuan penyelam Jeju, mengambil abalon, siput laut, dan rumput laut dengan menahan napas, tanpa tabung udara. Mereka sendiri yang menyumbangkan koleksi museum ini, termasuk sebuah rumah utuh. Carilah baju selam katun tipis yang dipakai sebelum ada baju karet, serta pelampung bundar tempat mereka beristirahat di sela penyelaman. Perapian berdinding batu yang disebut bulteok adalah tempat menghangatkan badan dan melatih pemula. Di luar, sebuah tugu menghormati para penyelam yang melawan pemerasan kolonial pada 1932.
