id: tour-125573
region: gyeonggi
lat: 37.304933
lng: 127.611333
address: 경기도 여주시 세종대왕면 영릉로 269-10
importance: 2
category: history
placeType: tomb
designation: historic-site
era: joseon
worldHeritageId: 1319
texts:
  ko:
    name: 세종대왕릉과 효종대왕릉
    description: 한글을 만든 세종대왕이 소헌왕후와 함께 잠든 영릉입니다. 왕과 왕비를 한 봉분에 모신 조선 최초의 능으로, 본래 서울에 있다가 더 좋은 터를 찾아 1469년 여주로 옮겨 왔습니다. 봉분 앞에 나란히 놓인 두 개의 돌 상이 두 분의 자리임을 알려 줍니다. 들머리에는 세종 시대의 해시계와 천문 기구를 복원해 놓았습니다. 숲길을 넘으면 이름이 같은 효종의 영릉이 나옵니다. 함께 세계유산에 오른 그곳에서는 왕과 왕비의 봉분이 위아래로 놓여 있습니다.
  en:
    name: Yeongneung, Tombs of Kings Sejong and Hyojong
    description: King Sejong, creator of the Korean alphabet, rests here with Queen Soheon. Theirs was the first Joseon tomb to place a royal couple under one mound, and it was moved from Seoul in 1469 to this more auspicious site. Two stone tables in front show that two people lie within. Near the entrance stand replicas of sundials and astronomical instruments from his reign. A forest path leads on to King Hyojong's tomb, also World Heritage, where the king's mound sits above the queen's.
  ja:
    name: 英陵と寧陵
    description: ハングルを作った世宗大王が、昭憲王后とともに眠る英陵です。王と王妃を一つの墳丘に葬った朝鮮王朝初の陵で、より良い地を求めて1469年にソウルから驪州へ移されました。墳丘の前に並ぶ二つの石の台が、二人の墓であることを示します。入口近くには、世宗の時代の日時計や天文機器の複製があります。森の道を越えると孝宗の寧陵です。同じく世界遺産で、こちらは王と王妃の墳丘が上下に配置されています。
  zh-Hans:
    name: 英陵与宁陵
    description: 创制韩文的世宗大王与昭宪王后长眠于英陵。这是朝鲜王朝第一座把国王与王妃合葬在同一坟丘的陵墓，1469年为求风水吉地，从首尔迁到骊州。坟前并排的两张石床，表明这里葬着两个人。入口附近陈列着世宗时期日晷和天文仪器的复制品。穿过林间小路便是孝宗的宁陵，同属世界遗产，那里国王与王妃的坟丘一上一下排列。
  es:
    name: Yeongneung, tumbas de los reyes Sejong y Hyojong
    description: El rey Sejong, creador del alfabeto coreano, descansa aquí con la reina Soheon. Fue la primera tumba de Joseon que reunió a una pareja real bajo un solo túmulo, y en 1469 se trasladó desde Seúl a este lugar más propicio. Dos mesas de piedra indican que yacen dos personas. Junto a la entrada hay réplicas de relojes de sol e instrumentos astronómicos de su reinado. Un sendero forestal lleva a la tumba del rey Hyojong, también Patrimonio Mundial, cuyo túmulo queda por encima del de la reina.
  pt:
    name: Yeongneung, túmulos dos reis Sejong e Hyojong
    description: O rei Sejong, criador do alfabeto coreano, repousa aqui com a rainha Soheon. Foi o primeiro túmulo de Joseon a reunir um casal real sob um único monte, e em 1469 foi transferido de Seul para este local mais auspicioso. Duas mesas de pedra indicam que ali jazem duas pessoas. Perto da entrada há réplicas de relógios de sol e instrumentos astronômicos de seu reinado. Uma trilha na mata leva ao túmulo do rei Hyojong, também Patrimônio Mundial, cujo monte fica acima do da rainha.
  vi:
    name: Lăng Yeongneung của vua Sejong và vua Hyojong
    description: Vua Sejong, người sáng tạo chữ Hàn, yên nghỉ tại đây cùng vương hậu Soheon. Đây là lăng đầu tiên của Joseon hợp táng vua và vương hậu dưới một gò, được dời từ Seoul về thế đất tốt hơn này năm 1469. Hai bàn đá phía trước cho biết có hai người nằm bên trong. Gần lối vào có bản sao đồng hồ mặt trời và dụng cụ thiên văn thời ông trị vì. Lối rừng dẫn tiếp sang lăng vua Hyojong, cũng là Di sản Thế giới, nơi gò của vua nằm phía trên gò của vương hậu.
  th:
    name: ยองนึง สุสานพระเจ้าเซจงและพระเจ้าฮโยจง
    description: พระเจ้าเซจงผู้ประดิษฐ์อักษรเกาหลีบรรทมอยู่ที่นี่กับพระมเหสีโซฮอน นี่คือสุสานแรกของโชซอนที่ฝังกษัตริย์และพระมเหสีใต้เนินเดียวกัน และย้ายจากโซลมายังทำเลที่เป็นมงคลกว่าใน ค.ศ. 1469 แท่นหินสองแท่นด้านหน้าบอกว่ามีสองพระองค์อยู่ภายใน ใกล้ทางเข้ามีแบบจำลองนาฬิกาแดดและเครื่องมือดาราศาสตร์ในรัชสมัย ทางเดินในป่านำไปสู่สุสานพระเจ้าฮโยจงซึ่งเป็นมรดกโลกเช่นกัน ที่นั่นเนินของกษัตริย์อยู่เหนือเนินของพระมเหสี
  id:
    name: Yeongneung, Makam Raja Sejong dan Raja Hyojong
    description: Raja Sejong, pencipta aksara Korea, bersemayam di sini bersama Ratu Soheon. Inilah makam Joseon pertama yang menyatukan raja dan ratu dalam satu gundukan, dan pada 1469 dipindahkan dari Seoul ke lokasi yang dianggap lebih bertuah ini. Dua meja batu di depannya menandakan ada dua orang di dalam. Dekat pintu masuk terdapat replika jam matahari dan alat astronomi dari masanya. Jalan hutan berlanjut ke makam Raja Hyojong, juga Warisan Dunia, dengan gundukan raja di atas gundukan ratu.
