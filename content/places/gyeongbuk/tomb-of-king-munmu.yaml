id: tour-126218
region: gyeongbuk
lat: 35.7381
lng: 129.4868
address: 경상북도 경주시 문무대왕면 봉길리
importance: 2
category: history
placeType: tomb
designation: historic-site
era: unified-silla
petPolicy: allowed
texts:
  ko:
    name: 문무대왕릉
    description: 해변에서 200미터쯤 떨어진 저 바위섬이 왕릉입니다. 고구려를 무너뜨리고 당나라 군대를 몰아내 삼국 통일을 마무리한 문무왕은 681년 세상을 떠났습니다. 그는 자신을 화장해 동쪽 바다에 묻으면 용이 되어 나라를 지키겠다고 했다고 전합니다. 바위 사이에는 십자 모양의 물길이 나 있고 가운데에 넓적한 돌이 잠겨 있는데, 유골을 그 아래 모셨는지 바다에 뿌렸는지는 의견이 갈립니다. 지금도 새벽이면 바위를 향해 기도하는 사람들을 볼 수 있습니다.
  en:
    name: Underwater Tomb of King Munmu
    description: That cluster of rocks two hundred metres offshore is a royal tomb. King Munmu, who defeated Goguryeo and drove out Tang armies to complete Silla's unification, died in 681. Tradition says he asked to be cremated and buried in the eastern sea, where he would become a dragon and guard the country. Channels cross the islet, meeting at a pool with a submerged slab. Scholars still debate whether his ashes were placed beneath it or scattered. At dawn, you may see people praying toward the rocks.
  ja:
    name: 文武大王陵
    description: 浜から200メートルほど沖の岩礁が王の墓です。高句麗を滅ぼし、唐の軍を退けて三国統一を成し遂げた文武王は、681年に世を去りました。火葬して東の海に葬れば、龍となって国を守ると言い残したと伝わります。岩の間には十字形の水路が通り、中央には平たい大石が沈んでいますが、遺骨をその下に納めたのか、海にまいたのかは説が分かれます。今も夜明けには、岩に向かって祈る人の姿が見られます。
  zh-Hans:
    name: 文武大王陵
    description: 离岸约两百米的那片礁石就是王陵。文武王灭高句丽、逐唐军，完成了新罗的统一大业，于681年去世。相传他留下遗言，要求火化后葬入东边的大海，好化身为龙守护国家。礁石间有十字形的水道，中央的水池里沉着一块扁平巨石。骨灰究竟是安放在石下还是撒入海中，学者至今看法不一。如今在拂晓时分，仍能见到有人面向礁石祈祷。
  es:
    name: Tumba marina del rey Munmu
    description: Esas rocas a doscientos metros de la playa son una tumba real. El rey Munmu, que venció a Goguryeo y expulsó a los ejércitos Tang para completar la unificación de Silla, murió en 681. Según la tradición, pidió ser incinerado y sepultado en el mar oriental para convertirse en dragón y proteger el país. Unos canales en cruz confluyen en una poza con una losa sumergida. Aún se discute si las cenizas quedaron debajo o se esparcieron. Al alba puede ver gente rezando hacia las rocas.
  pt:
    name: Túmulo Marinho do Rei Munmu
    description: Aquelas rochas a duzentos metros da praia são um túmulo real. O rei Munmu, que venceu Goguryeo e expulsou os exércitos Tang para concluir a unificação de Silla, morreu em 681. Segundo a tradição, pediu para ser cremado e sepultado no mar a leste, onde viraria dragão e protegeria o país. Canais em cruz se encontram num poço com uma laje submersa. Ainda se discute se as cinzas ficaram sob ela ou foram espalhadas. Ao amanhecer, é possível ver gente rezando voltada para as rochas.
  vi:
    name: Lăng dưới biển của vua Munmu
    description: Cụm đá cách bờ hai trăm mét kia là một lăng vua. Vua Munmu, người đánh bại Goguryeo và đẩy lui quân Đường để hoàn tất công cuộc thống nhất của Silla, mất năm 681. Tương truyền ông dặn hỏa táng rồi an táng ở vùng biển phía đông để hóa rồng giữ nước. Các rãnh nước hình chữ thập gặp nhau ở một vũng có phiến đá chìm. Giới học giả vẫn tranh luận tro cốt được đặt bên dưới hay rải xuống biển. Lúc rạng đông, bạn có thể thấy người dân hướng về cụm đá cầu nguyện.
  th:
    name: สุสานกลางทะเลของพระเจ้ามุนมู
    description: กลุ่มโขดหินห่างฝั่งสองร้อยเมตรนั้นคือสุสานหลวง พระเจ้ามุนมูผู้พิชิตโคกูรยอและขับไล่ทัพถังจนชิลลารวมแผ่นดินสำเร็จ สวรรคตใน ค.ศ. 681 เล่ากันว่าพระองค์สั่งให้ถวายพระเพลิงแล้วฝังไว้ในทะเลด้านตะวันออก เพื่อจะเป็นมังกรปกป้องบ้านเมือง ร่องน้ำรูปกากบาทมาบรรจบที่แอ่งซึ่งมีแผ่นหินจมอยู่ นักวิชาการยังถกเถียงว่าพระอัฐิอยู่ใต้แผ่นหินหรือถูกโปรยลงทะเล ยามรุ่งสางอาจเห็นผู้คนหันหน้าสู่โขดหินเพื่อสวดขอพร
  id:
    name: Makam Laut Raja Munmu
    description: Gugusan karang dua ratus meter dari pantai itu adalah makam raja. Raja Munmu, yang mengalahkan Goguryeo dan mengusir tentara Tang untuk menuntaskan penyatuan Silla, wafat pada 681. Konon ia minta dikremasi dan dimakamkan di laut sebelah timur agar menjadi naga penjaga negeri. Saluran bersilang bertemu di sebuah kolam dengan lempeng batu terendam. Para ahli masih berdebat apakah abunya ditaruh di bawahnya atau ditaburkan. Saat fajar, Anda mungkin melihat orang berdoa menghadap karang.
