id: tour-578024
region: jeonnam
lat: 34.710178
lng: 126.111813
address: 전남 신안군 안좌면
importance: 2
category: culture
placeType: island
isTop100: true
texts:
  ko:
    name: 퍼플섬 반월도·박지도
    description: 박지도에서 평생을 산 한 할머니의 소원은 두 발로 걸어 목포에 가는 것이었습니다. 그 바람이 계기가 되어 갯벌 위에 나무다리가 놓였고, 지금은 안좌도와 박지도, 반월도를 걸어서 오갑니다. 주민들은 섬에서 자라는 도라지꽃의 색을 따서 다리와 지붕, 길까지 보라색으로 칠했습니다. 늦봄의 라벤더와 가을의 아스타도 같은 빛으로 핍니다. 다리 위에서는 아래도 내려다보시기 바랍니다. 밀물에는 바다 위를, 썰물에는 게가 기어 다니는 펄 위를 걷게 됩니다.
  en:
    name: Purple Islands Banwoldo and Bakjido
    description: 'A woman who had spent her whole life on Bakjido wished she could walk to Mokpo on her own two feet. Her wish inspired the wooden footbridges that now join Anjwado, Bakjido and Banwoldo. Taking their cue from local bellflowers, residents painted the bridges, roofs and even roads purple, and planted lavender for late spring and asters for autumn. Look down as you cross: at high tide you are walking over the sea, and at low tide over mud alive with crabs.'
  ja:
    name: パープル島 半月島・朴只島
    description: 朴只島で生涯を過ごしたおばあさんの願いは、自分の足で木浦まで歩いて行くことでした。その願いをきっかけに木の橋が架けられ、今では安佐島、朴只島、半月島を歩いて行き来できます。住民は島に咲くキキョウの色にちなみ、橋も屋根も道までも紫に塗りました。晩春のラベンダーと秋のアスターも同じ色に咲きます。橋の上では下ものぞいてみてください。満ち潮には海の上を、引き潮にはカニの動き回る干潟の上を歩くことになります。
  zh-Hans:
    name: 紫色岛 半月岛与朴只岛
    description: 一位在朴只岛住了一辈子的老奶奶，心愿是能靠双脚走到木浦。这个愿望促成了木桥的修建，如今安佐岛、朴只岛和半月岛之间都可以步行往来。居民从岛上的桔梗花得到灵感，把桥、屋顶甚至道路都刷成了紫色，还种下暮春开放的薰衣草和秋天开放的紫菀。过桥时不妨低头看看：涨潮时脚下是大海，退潮时则是爬满螃蟹的滩涂。
  es:
    name: Islas Púrpura de Banwoldo y Bakjido
    description: 'Una anciana que había pasado toda su vida en Bakjido deseaba llegar a Mokpo por su propio pie. Su deseo inspiró las pasarelas de madera que hoy unen Anjwado, Bakjido y Banwoldo. Tomando el color de las campanillas locales, los vecinos pintaron de púrpura los puentes, los tejados y hasta los caminos, y plantaron lavanda para finales de primavera y ásteres para el otoño. Mire abajo al cruzar: con la pleamar camina sobre el mar, y con la bajamar, sobre un fango lleno de cangrejos.'
  pt:
    name: Ilhas Roxas de Banwoldo e Bakjido
    description: 'Uma senhora que passou a vida inteira em Bakjido sonhava em ir a Mokpo com os próprios pés. O desejo inspirou as passarelas de madeira que hoje ligam Anjwado, Bakjido e Banwoldo. Seguindo a cor das campânulas locais, os moradores pintaram de roxo as pontes, os telhados e até as ruas, e plantaram lavanda para o fim da primavera e ásteres para o outono. Olhe para baixo ao atravessar: na maré alta você caminha sobre o mar e, na baixa, sobre a lama cheia de caranguejos.'
  vi:
    name: Đảo Tím Banwoldo và Bakjido
    description: 'Một cụ bà sống cả đời trên đảo Bakjido ước được tự đi bộ tới Mokpo. Điều ước ấy khơi nguồn cho những cây cầu gỗ nay nối liền Anjwado, Bakjido và Banwoldo. Lấy màu từ hoa cát cánh trên đảo, người dân sơn tím cầu, mái nhà và cả đường đi, rồi trồng oải hương cho cuối xuân và cúc thạch thảo cho mùa thu. Khi qua cầu, hãy nhìn xuống: lúc triều lên bạn đi trên biển, lúc triều rút lại đi trên bãi bùn đầy cua.'
  th:
    name: เกาะสีม่วง พันวอลโดและพักจีโด
    description: คุณยายคนหนึ่งที่อยู่บนเกาะพักจีโดมาทั้งชีวิตหวังจะได้เดินไปมกโพด้วยสองเท้าของตน ความหวังนั้นเป็นที่มาของสะพานไม้ซึ่งเชื่อมเกาะอันจวาโด พักจีโด และพันวอลโดในวันนี้ ชาวบ้านนำสีของดอกบอลลูนบนเกาะมาเป็นแบบ ทาสะพาน หลังคา และแม้แต่ถนนเป็นสีม่วง ทั้งปลูกลาเวนเดอร์ไว้บานปลายฤดูใบไม้ผลิและแอสเตอร์สำหรับฤดูใบไม้ร่วง ขณะข้ามลองมองลงไป ยามน้ำขึ้นจะได้เดินเหนือทะเล ยามน้ำลงจะเดินเหนือหาดเลนที่เต็มไปด้วยปู
  id:
    name: Pulau Ungu Banwoldo dan Bakjido
    description: 'Seorang nenek yang seumur hidup tinggal di Bakjido ingin berjalan ke Mokpo dengan kakinya sendiri. Harapannya mengilhami jembatan kayu yang kini menghubungkan Anjwado, Bakjido, dan Banwoldo. Mengikuti warna bunga lonceng setempat, warga mengecat jembatan, atap, bahkan jalan dengan warna ungu, serta menanam lavender untuk akhir musim semi dan aster untuk musim gugur. Tengoklah ke bawah saat menyeberang: ketika pasang Anda berjalan di atas laut, dan ketika surut di atas lumpur yang penuh kepiting.'
