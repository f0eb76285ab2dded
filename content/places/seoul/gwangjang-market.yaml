id: tour-132183
region: seoul
lat: 37.570165
lng: 126.999722
address: 서울특별시 종로구 창경궁로 88
importance: 3
category: culture
placeType: market
texts:
  ko:
    name: 광장시장
    description: 일본 상인들이 서울의 상권을 장악해 가던 1905년, 조선 상인들이 자본을 모아 세운 상설 시장입니다. 처음에는 청계천의 광교와 장교 사이에 지으려 해서 두 다리의 첫 글자를 이름으로 삼았지만, 결국 옛 배오개 장터에 자리를 잡았습니다. 오래전부터 옷감으로 이름나 지금도 한복과 이불, 혼례 음식을 파는 가게가 이어집니다. 먹자골목의 긴 의자에 앉아, 녹두를 갈아 바로 부친 빈대떡과 꼬마김밥을 맛보세요.
  en:
    name: Gwangjang Market
    description: Korean merchants pooled their money to found this permanent market in 1905, when Japanese traders were taking over the commerce of Seoul. It is named after Gwanggyo and Janggyo, the two bridges between which it was first meant to stand, but it settled on the old Baeogae marketplace instead. Cloth made its reputation, and shops still sell hanbok, bedding and wedding foods. Take a bench in the food alley and try bindaetteok, a pancake of freshly ground mung beans, with finger-sized gimbap rolls.
  ja:
    name: 広蔵市場
    description: 日本の商人がソウルの商圏を握りつつあった1905年、朝鮮の商人たちが資本を出し合って開いた常設市場です。当初は清渓川の広橋と長橋の間に造る計画で、名前の読みは二つの橋に由来しますが、実際には昔のペオゲの市の跡に落ち着きました。古くから生地で名高く、今も韓服や布団、婚礼料理の店が並びます。屋台通りの長椅子に腰かけ、ひきたての緑豆を焼いたピンデトクと、指ほどの大きさのキンパを味わってみてください。
  zh-Hans:
    name: 广藏市场
    description: 1905年，日本商人正逐步掌控首尔的商业，本国商人便合资创办了这座常设市场。它原本打算建在清溪川的广桥与长桥之间，名字的读音便取自这两座桥，最后却落脚在昔日的梨岘集市。这里向来以布料闻名，至今仍有成排的店铺出售韩服、被褥和婚礼食品。不妨在小吃街的长凳上坐下，尝尝现磨现煎的绿豆煎饼和手指大小的紫菜包饭。
  es:
    name: Mercado de Gwangjang
    description: Comerciantes coreanos reunieron su capital para fundar este mercado permanente en 1905, cuando los japoneses se adueñaban del comercio de Seúl. Debe su nombre a Gwanggyo y Janggyo, los dos puentes entre los que iba a levantarse, aunque acabó en el antiguo mercado de Baeogae. Las telas le dieron fama, y aún se venden hanbok, ropa de cama y manjares de boda. Siéntese en un banco del callejón de comidas y pruebe el bindaetteok, una torta de judía mungo recién molida, con rollitos de gimbap del tamaño de un dedo.
  pt:
    name: Mercado de Gwangjang
    description: Comerciantes coreanos juntaram capital para fundar este mercado permanente em 1905, quando os japoneses passavam a dominar o comércio de Seul. O nome vem de Gwanggyo e Janggyo, as duas pontes entre as quais seria construído, mas ele acabou na antiga feira de Baeogae. Os tecidos lhe deram fama, e as lojas ainda vendem hanbok, roupa de cama e iguarias de casamento. Sente-se num banco do corredor de comidas e prove o bindaetteok, panqueca de feijão-mungo moído na hora, com rolinhos de gimbap do tamanho de um dedo.
  vi:
    name: Chợ Gwangjang
    description: Năm 1905, khi thương nhân Nhật dần nắm việc buôn bán ở Seoul, các thương nhân trong nước đã góp vốn lập khu chợ họp hằng ngày này. Tên chợ lấy từ Gwanggyo và Janggyo, hai cây cầu ở hai đầu vị trí dự kiến ban đầu, nhưng cuối cùng chợ được dựng trên nền chợ Baeogae cũ. Chợ nổi tiếng nhờ vải vóc, đến nay vẫn bán hanbok, chăn đệm và đồ lễ cưới. Hãy ngồi xuống băng ghế ở dãy hàng ăn và nếm bindaetteok, bánh rán từ đậu xanh mới xay, cùng những cuộn gimbap nhỏ bằng ngón tay.
  th:
    name: ตลาดควังจัง
    description: พ่อค้าเกาหลีรวมทุนกันตั้งตลาดถาวรแห่งนี้ใน ค.ศ. 1905 ขณะที่พ่อค้าญี่ปุ่นกำลังเข้าครอบงำการค้าในโซล ชื่อตลาดมาจากสะพานควังกโยและสะพานชังกโย เพราะเดิมตั้งใจจะสร้างระหว่างสองสะพานนี้ แต่สุดท้ายมาตั้งที่ลานตลาดแพโอแกเดิม ที่นี่ขึ้นชื่อเรื่องผ้ามานาน และยังมีร้านขายฮันบก เครื่องนอน และอาหารสำหรับพิธีแต่งงาน ลองนั่งที่ม้ายาวในตรอกอาหาร แล้วชิมพินแดต็อก แพนเค้กถั่วเขียวโม่สด กับคิมบับชิ้นเล็กเท่านิ้วมือ
  id:
    name: Pasar Gwangjang
    description: Para pedagang Korea menghimpun modal untuk mendirikan pasar tetap ini pada 1905, ketika pedagang Jepang mulai menguasai perniagaan Seoul. Namanya diambil dari Gwanggyo dan Janggyo, dua jembatan pengapit lokasi yang semula direncanakan, tetapi pasar ini akhirnya berdiri di bekas pasar Baeogae. Kain membuatnya terkenal, dan toko-tokonya masih menjual hanbok, perlengkapan tidur, dan hidangan pernikahan. Duduklah di bangku lorong kuliner dan cicipi bindaetteok, panekuk dari kacang hijau yang baru digiling, bersama gimbap seukuran jari.
