id: tour-126223
region: gyeongbuk
lat: 36.36272
lng: 129.189822
address: 경상북도 청송군 주왕산면 주산지리
importance: 2
category: nature
placeType: lake
designation: scenic-site
era: joseon
isTop100: true
texts:
  ko:
    name: 주산지
    description: 깊은 산속의 호수처럼 보이지만, 아랫마을 논에 물을 대려고 1721년에 완성한 저수지입니다. 그 뒤로 어떤 가뭄에도 바닥을 드러낸 적이 없다고 합니다. 이곳을 유명하게 만든 것은 물속에 뿌리를 내리고 선 늙은 왕버들입니다. 영화 봄 여름 가을 겨울 그리고 봄의 무대였으나, 물 위의 암자는 촬영용이어서 지금은 없습니다. 둑 곁에서 공사에 힘쓴 이진표를 기리는 작은 비석을 찾아보십시오. 바람 없는 새벽에는 물안개 사이로 나무가 거꾸로 비칩니다.
  en:
    name: Jusanji Reservoir
    description: It looks like a wild mountain lake, but Jusanji was completed in 1721 to water the rice fields below, and is said never to have dried up in a drought. Its fame comes from the old willows that stand rooted in the water. This was the setting of the film Spring, Summer, Fall, Winter and Spring, although the floating hermitage was a set and is gone. Near the dam, a small stone honours Yi Jin-pyo, who led the work. Come on a still morning for mist and perfect reflections.
  ja:
    name: 注山池
    description: 山奥の自然の湖に見えますが、麓の田に水を引くため1721年に完成したため池で、どんな日照りにも底を見せたことがないといいます。ここを有名にしたのは、水の中に根を下ろして立つ柳の古木です。映画『春夏秋冬そして春』の舞台ですが、水上の庵は撮影用のセットで、今はありません。堤のそばには、工事に尽くした李震杓をたたえる小さな碑があります。風のない早朝には、もやの中に木々が逆さに映ります。
  zh-Hans:
    name: 注山池
    description: 这里看似深山中的天然湖泊，其实是1721年为灌溉山下稻田而建成的水库，据说再大的旱灾也不曾让它见底。使它出名的，是那些扎根水中的老柳树。电影《春夏秋冬又一春》曾在此取景，不过水上的小庵只是布景，如今已不存在。堤坝旁有一块小石碑，纪念为筑堤出力的李震杓。若在无风的清晨前来，可以看到薄雾和清晰的倒影。
  es:
    name: Embalse de Jusanji
    description: Parece un lago salvaje de montaña, pero Jusanji se terminó en 1721 para regar los arrozales del valle, y dicen que ninguna sequía lo ha secado. Debe su fama a los viejos sauces que crecen dentro del agua. Aquí se rodó la película Primavera, verano, otoño, invierno y primavera, aunque la ermita flotante era un decorado y ya no está. Junto al dique, una pequeña estela honra a Yi Jin-pyo, impulsor de la obra. Venga una mañana sin viento para ver la niebla y los reflejos.
  pt:
    name: Represa de Jusanji
    description: Parece um lago selvagem de montanha, mas Jusanji foi concluída em 1721 para irrigar os arrozais do vale, e dizem que nenhuma estiagem a secou. Sua fama vem dos velhos salgueiros enraizados dentro da água. Aqui foi rodado o filme Primavera, Verão, Outono, Inverno e Primavera, embora a ermida flutuante fosse cenário e já não exista. Junto à barragem, uma pequena estela homenageia Yi Jin-pyo, que impulsionou a obra. Venha numa manhã sem vento para ver a névoa e os reflexos.
  vi:
    name: Hồ Jusanji
    description: Trông như hồ tự nhiên giữa núi sâu, nhưng Jusanji được đắp xong năm 1721 để tưới ruộng bên dưới, và nghe nói chưa trận hạn nào làm hồ cạn. Hồ nổi tiếng nhờ những cây liễu già bén rễ ngay trong nước. Đây là bối cảnh phim Xuân, Hạ, Thu, Đông rồi lại Xuân, dù ngôi am nổi chỉ là cảnh dựng và nay không còn. Gần đập có tấm bia nhỏ ghi công Yi Jin-pyo, người góp sức xây hồ. Hãy đến vào sáng lặng gió để ngắm sương và bóng cây soi nước.
  th:
    name: อ่างเก็บน้ำชูซันจี
    description: ชูซันจีดูเหมือนทะเลสาบกลางป่าเขา แต่สร้างเสร็จใน ค.ศ. 1721 เพื่อส่งน้ำให้นาด้านล่าง และว่ากันว่าไม่เคยแห้งแม้ในปีแล้ง ชื่อเสียงของที่นี่มาจากต้นหลิวเก่าแก่ที่หยั่งรากอยู่ในน้ำ ภาพยนตร์เกาหลีเรื่องดังว่าด้วยชีวิตพระกับสี่ฤดูกาลถ่ายทำที่นี่ แต่อาศรมลอยน้ำเป็นเพียงฉากและรื้อไปแล้ว ใกล้คันกั้นน้ำมีศิลาเล็ก ๆ ยกย่องอีจินพโยผู้ผลักดันการก่อสร้าง ควรมาเช้าวันลมสงบเพื่อชมหมอกและเงาสะท้อน
  id:
    name: Waduk Jusanji
    description: Tampak seperti danau liar di pegunungan, Jusanji sebenarnya dirampungkan pada 1721 untuk mengairi sawah di bawahnya, dan konon tak pernah kering saat kemarau. Ketenarannya datang dari pohon dedalu tua yang berakar di dalam air. Di sinilah latar film Spring, Summer, Fall, Winter and Spring, meski pertapaan terapungnya hanya set dan sudah dibongkar. Dekat bendungan, prasasti kecil mengenang Yi Jin-pyo yang berjasa membangunnya. Datanglah pada pagi tanpa angin untuk melihat kabut dan pantulannya.
