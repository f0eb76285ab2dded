id: tour-128050
region: jeju
lat: 33.452306
lng: 126.40895
address: 제주특별자치도 제주시 애월읍 항파두리로 50
importance: 2
category: history
placeType: fortress
designation: historic-site
era: goryeo
texts:
  ko:
    name: 항파두리 항몽 유적
    description: '1270년 고려 조정이 몽골과 화의하고 개경으로 돌아가자, 정예 부대 삼별초는 이를 거부했습니다. 진도에서 패한 이들은 김통정을 따라 제주로 건너와 두 하천 사이의 이 언덕에 흙으로 성을 쌓았습니다. 성은 1273년 고려와 몽골의 연합군에 함락되었고, 제주는 그 뒤 약 백 년 동안 몽골의 영향 아래 놓였습니다. 순의비와 발굴된 건물 터를 본 다음 풀 덮인 토성을 따라 걸어 보시기 바랍니다. 북쪽으로 병사들이 적선을 살피던 바다가 펼쳐집니다.'
  en:
    name: Hangpaduri Historic Site
    description: When the Goryeo court made peace with the Mongols and returned to its capital in 1270, the elite Sambyeolcho troops refused to follow. Defeated on Jindo Island, they crossed to Jeju under Kim Tong-jeong and raised an earthen fortress between two streams. It fell to a combined Goryeo and Mongol army in 1273, beginning a century of Mongol influence on the island. After the memorial and excavated foundations, walk beside the grassy ramparts and look north to the sea the defenders watched.
  ja:
    name: 缸坡頭里抗蒙遺跡
    description: '1270年、高麗の朝廷がモンゴルと和を結んで都へ戻ると、精鋭部隊の三別抄はこれを拒みました。珍島で敗れた彼らは金通精に率いられて済州島へ渡り、二つの川に挟まれたこの丘に土の城を築きます。城は1273年に高麗とモンゴルの連合軍に落とされ、島はその後約百年、モンゴルの影響下に置かれました。記念碑と発掘された建物跡を見たら、草に覆われた土塁に沿って歩いてみてください。北には、兵士たちが見張った海が広がります。'
  zh-Hans:
    name: 缸坡头里抗蒙遗址
    description: '1270年，高丽朝廷与蒙古议和并迁回旧都，精锐部队三别抄拒绝从命。他们在珍岛战败后，由金通精率领渡海来到济州，在两条溪流之间的高地上筑起土城。1273年，城池被高丽与蒙古联军攻破，此后约一百年，济州一直处于蒙古的影响之下。看过纪念碑和发掘出的建筑基址后，请沿着长满青草的城垣走一走，向北望去，便是守军当年日夜警戒的大海。'
  es:
    name: Sitio Histórico de Hangpaduri
    description: Cuando la corte de Goryeo pactó con los mongoles y volvió a su capital en 1270, las tropas de élite Sambyeolcho se negaron a seguirla. Derrotadas en Jindo, pasaron a Jeju al mando de Kim Tong-jeong y alzaron una fortaleza de tierra entre dos arroyos. Cayó en 1273 ante un ejército conjunto de Goryeo y los mongoles, y empezó un siglo de influencia mongola en la isla. Tras el monumento y los cimientos excavados, camine junto a los terraplenes de hierba y mire al norte, al mar que vigilaban los defensores.
  pt:
    name: Sítio Histórico de Hangpaduri
    description: Quando a corte de Goryeo fez a paz com os mongóis e voltou à capital, em 1270, as tropas de elite Sambyeolcho se recusaram a segui-la. Derrotadas em Jindo, passaram a Jeju sob o comando de Kim Tong-jeong e ergueram uma fortaleza de terra entre dois riachos. Ela caiu em 1273 diante de um exército conjunto de Goryeo e dos mongóis, iniciando um século de influência mongol na ilha. Depois do monumento e dos alicerces escavados, caminhe junto às muralhas gramadas e olhe ao norte o mar que os defensores vigiavam.
  vi:
    name: Di tích Hangpaduri
    description: Năm 1270, khi triều đình Goryeo giảng hòa với Mông Cổ và trở về kinh đô, đội quân tinh nhuệ Sambyeolcho không chịu tuân theo. Thua trận ở đảo Jindo, họ theo Kim Tong-jeong vượt biển sang Jeju và đắp thành đất giữa hai con suối. Năm 1273, thành thất thủ trước liên quân Goryeo và Mông Cổ, mở đầu một thế kỷ hòn đảo chịu ảnh hưởng của Mông Cổ. Sau khi xem bia tưởng niệm và nền nhà đã khai quật, hãy đi dọc lũy cỏ và nhìn về vùng biển phía bắc mà quân giữ thành từng canh chừng.
  th:
    name: แหล่งประวัติศาสตร์ฮังพาดูรี
    description: เมื่อราชสำนักโครยอสงบศึกกับมองโกลและกลับสู่เมืองหลวงใน ค.ศ. 1270 กองทหารชั้นยอดซัมบยอลโชไม่ยอมทำตาม หลังพ่ายแพ้ที่เกาะชินโด พวกเขาข้ามมาเชจูภายใต้การนำของคิมทงจอง และก่อป้อมดินขึ้นระหว่างลำธารสองสาย ป้อมถูกทัพผสมโครยอกับมองโกลตีแตกใน ค.ศ. 1273 เกาะจึงอยู่ใต้อิทธิพลมองโกลราวหนึ่งศตวรรษ หลังชมอนุสรณ์และฐานอาคารที่ขุดพบ ลองเดินเลียบกำแพงดินที่มีหญ้าคลุม แล้วมองทะเลทางเหนือที่ทหารเคยเฝ้าระวัง
  id:
    name: Situs Bersejarah Hangpaduri
    description: Ketika istana Goryeo berdamai dengan Mongol dan kembali ke ibu kota pada 1270, pasukan elite Sambyeolcho menolak ikut. Setelah kalah di Pulau Jindo, mereka menyeberang ke Jeju di bawah Kim Tong-jeong dan membangun benteng tanah di antara dua sungai. Benteng itu jatuh ke tangan pasukan gabungan Goryeo dan Mongol pada 1273, mengawali seabad pengaruh Mongol di pulau ini. Seusai melihat tugu dan fondasi hasil penggalian, susuri tanggul berumputnya dan pandanglah laut di utara yang dahulu diawasi para penjaga.
