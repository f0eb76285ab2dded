id: tour-129794
region: seoul
lat: 37.553466
lng: 126.980402
address: 서울특별시 중구 소월로 91
importance: 2
category: history
placeType: museum
closedWeekdays: [monday]
texts:
  ko:
    name: 안중근의사기념관
    description: 열두 개의 유리 기둥을 묶은 듯한 이 건물은 손가락을 끊어 독립을 맹세한 열두 동지를 뜻합니다. 그 가운데 한 사람인 안중근은 1909년 하얼빈역에서 초대 한국 통감을 지낸 이토 히로부미를 사살했고, 이듬해 뤼순 감옥에서 순국했습니다. 옥중에서는 동양 평화를 논하는 글을 썼으나 끝맺지 못했습니다. 기념관은 일제가 세운 조선신궁 터에 1970년 문을 열었고 2010년 새로 지었습니다. 전시된 글씨마다 찍힌, 약지가 짧은 손바닥 도장을 눈여겨보시기 바랍니다.
  en:
    name: An Jung-geun Memorial Museum
    description: The twelve glass blocks of this building stand for twelve comrades who each cut off part of a finger and swore to fight for independence. One was An Jung-geun, who shot Ito Hirobumi, Japan's former resident-general in Korea, at Harbin in 1909. He was executed the next year, leaving an essay on peace in East Asia unfinished. The museum opened in 1970 on the site of a colonial Shinto shrine and was rebuilt in 2010. On his calligraphy, look for the handprint with its shortened ring finger.
  ja:
    name: 安重根義士記念館
    description: 十二本のガラスの柱を束ねたような建物は、指を切って独立を誓った十二人の同志を表しています。その一人の安重根は、1909年にハルビン駅で前韓国統監の伊藤博文を射殺し、翌年処刑されました。獄中で書いた東洋平和論は未完のままです。記念館は植民地時代の朝鮮神宮の跡地に1970年に開館し、2010年に建て替えられました。展示された書に押されている、薬指の短い手形にご注目ください。
  zh-Hans:
    name: 安重根义士纪念馆
    description: 这座建筑由十二根玻璃柱体组成，象征断指立誓争取独立的十二位同志。其中的安重根于1909年在哈尔滨车站击毙日本前韩国统监伊藤博文，次年被处死，在狱中撰写的《东洋平和论》未能完稿。纪念馆1970年在殖民时期的朝鲜神宫旧址上开馆，2010年重建。观赏他的书法时，请留意那枚无名指短了一截的手印。
  es:
    name: Museo Conmemorativo de An Jung-geun
    description: Los doce bloques de vidrio del edificio representan a doce compañeros que se cortaron parte de un dedo y juraron luchar por la independencia. Uno era An Jung-geun, que en 1909 mató a tiros en Harbin a Ito Hirobumi, antiguo residente general japonés en Corea. Fue ejecutado al año siguiente y dejó inconcluso un ensayo sobre la paz en Asia oriental. El museo abrió en 1970 donde hubo un santuario sintoísta colonial y se reconstruyó en 2010. En sus caligrafías, busque la huella de la mano con el anular acortado.
  pt:
    name: Museu Memorial An Jung-geun
    description: Os doze blocos de vidro do edifício representam doze companheiros que cortaram parte de um dedo e juraram lutar pela independência. Um deles era An Jung-geun, que em 1909 matou a tiros, em Harbin, Ito Hirobumi, ex-residente-geral japonês na Coreia. Foi executado no ano seguinte e deixou inacabado um ensaio sobre a paz no Leste Asiático. O museu abriu em 1970 no lugar de um santuário xintoísta colonial e foi reconstruído em 2010. Em suas caligrafias, procure a marca da mão com o anelar encurtado.
  vi:
    name: Nhà tưởng niệm An Jung-geun
    description: Mười hai khối kính của tòa nhà tượng trưng cho mười hai đồng chí đã chặt đốt ngón tay thề giành độc lập. Một người trong số đó là An Jung-geun, người bắn chết cựu Thống giám Nhật tại Hàn Quốc Ito Hirobumi ở Cáp Nhĩ Tân năm 1909. Ông bị hành quyết năm sau, để lại bài luận dang dở về hòa bình Đông Á. Nhà tưởng niệm mở cửa năm 1970 trên nền một đền Thần đạo thời thuộc địa và được xây lại năm 2010. Trên các bức thư pháp, hãy để ý dấu bàn tay có ngón áp út ngắn.
  th:
    name: หอรำลึกอันจุงกึน
    description: แท่งกระจกสิบสองแท่งของอาคารนี้แทนสหายสิบสองคนที่ตัดข้อนิ้วสาบานว่าจะสู้เพื่อเอกราช หนึ่งในนั้นคืออันจุงกึน ผู้ยิงอิโต ฮิโรบูมิ อดีตผู้ตรวจราชการใหญ่ของญี่ปุ่นประจำเกาหลี ที่ฮาร์บินใน ค.ศ. 1909 เขาถูกประหารในปีถัดมา โดยที่บทความว่าด้วยสันติภาพเอเชียตะวันออกยังเขียนไม่จบ หอรำลึกเปิดใน ค.ศ. 1970 บนที่ตั้งศาลเจ้าชินโตสมัยอาณานิคม และสร้างใหม่ใน ค.ศ. 2010 เมื่อชมลายพู่กันของเขา ลองสังเกตรอยฝ่ามือที่นิ้วนางสั้นกว่าปกติ
  id:
    name: Museum Peringatan An Jung-geun
    description: Dua belas balok kaca gedung ini melambangkan dua belas rekan yang memotong ruas jari dan bersumpah memperjuangkan kemerdekaan. Salah satunya An Jung-geun, yang menembak mati Ito Hirobumi, mantan residen jenderal Jepang di Korea, di Harbin pada 1909. Ia dieksekusi tahun berikutnya dan meninggalkan esai tentang perdamaian Asia Timur yang belum selesai. Museum ini dibuka pada 1970 di bekas kuil Shinto kolonial dan dibangun ulang pada 2010. Pada kaligrafinya, perhatikan cap telapak tangan dengan jari manis yang lebih pendek.
