id: tour-126650
region: chungnam
lat: 36.279685
lng: 126.913247
address: 충청남도 부여군 부여읍 정림로 83
importance: 3
category: history
placeType: pagoda
designation: national-treasure
era: baekje
worldHeritageId: 1477
texts:
  ko:
    name: 정림사지 오층석탑
    description: 백제 도읍 한복판에 있던 절은 사라지고 이 탑만 1,400년 가까이 제자리를 지키고 있습니다. 목탑을 짓던 솜씨를 돌로 옮긴 탑이어서 모서리에는 기둥을 세웠고, 얇고 넓은 지붕돌은 끝이 처마처럼 살짝 들려 있습니다. 1층 몸돌을 자세히 보면 희미한 글자가 보입니다. 660년 백제를 무너뜨린 당나라 장수 소정방이 새기게 한 승전 기록입니다. 정림사라는 이름은 1028년에 만든 기와에서 나왔으며, 백제 때의 이름은 알 수 없습니다.
  en:
    name: Jeongnimsa Temple Site and Pagoda
    description: "The temple at the heart of Baekje's capital has vanished, but its five-storey pagoda has stood here for some fourteen centuries. Its builders translated carpentry into stone: notice the corner pillars and the thin, wide roofs that lift at the tips like eaves. Look closely at the lowest storey for faint writing. It is a victory inscription left by Su Dingfang, the Tang general who conquered Baekje in 660. The name Jeongnimsa comes from a tile dated 1028; what Baekje called the temple is unknown."
  ja:
    name: 定林寺址五層石塔
    description: 百済の都の中心にあった寺は失われ、この塔だけがおよそ1,400年同じ場所に立っています。木塔の技を石に移した塔で、四隅には柱を立て、薄く広い屋根石は軒のように先がわずかに反っています。初層をよく見ると、かすかな文字があります。660年に百済を滅ぼした唐の将軍、蘇定方が刻ませた戦勝の記録です。定林寺という名は1028年の瓦から判明したもので、百済時代の寺の名はわかっていません。
  zh-Hans:
    name: 定林寺址五层石塔
    description: 百济都城中心的寺院早已消失，只有这座塔在原地屹立了约一千四百年。工匠把建造木塔的手法用在了石头上，四角立柱，塔檐薄而宽，檐角微微上翘。细看第一层塔身，可以发现模糊的字迹，那是660年攻灭百济的唐朝将领苏定方命人刻下的纪功文。定林寺这个名字来自一片1028年的瓦，百济时代的寺名已无从得知。
  es:
    name: Pagoda y Ruinas del Templo Jeongnimsa
    description: 'El templo que ocupaba el centro de la capital de Baekje desapareció, pero su pagoda de cinco pisos lleva aquí unos catorce siglos. Sus constructores trasladaron la carpintería a la piedra: observe los pilares de las esquinas y los tejados finos y anchos, alzados en las puntas como aleros. En el piso inferior se distingue una escritura tenue. Es la inscripción de victoria de Su Dingfang, el general Tang que conquistó Baekje en 660. El nombre Jeongnimsa procede de una teja de 1028; se ignora el original.'
  pt:
    name: Pagode e Ruínas do Templo Jeongnimsa
    description: 'O templo que ocupava o centro da capital de Baekje desapareceu, mas seu pagode de cinco andares está aqui há cerca de catorze séculos. Os construtores levaram a carpintaria para a pedra: repare nos pilares dos cantos e nos telhados finos e largos, erguidos nas pontas como beirais. No andar de baixo há uma escrita tênue. É a inscrição de vitória de Su Dingfang, o general Tang que conquistou Baekje em 660. O nome Jeongnimsa vem de uma telha de 1028; o original é desconhecido.'
  vi:
    name: Tháp đá và nền chùa Jeongnimsa
    description: 'Ngôi chùa giữa kinh đô Baekje đã mất, nhưng tòa tháp năm tầng vẫn đứng đây khoảng mười bốn thế kỷ. Người thợ đã đưa kỹ thuật làm gỗ vào đá: hãy để ý các cột góc và những lớp mái mỏng, rộng, hơi vểnh ở đầu. Nhìn kỹ tầng dưới cùng, bạn sẽ thấy nét chữ mờ. Đó là bài văn ghi công của Tô Định Phương, viên tướng nhà Đường đã diệt Baekje năm 660. Tên Jeongnimsa lấy từ một viên ngói năm 1028, còn tên chùa thời Baekje thì không ai biết.'
  th:
    name: เจดีย์หินและซากวัดช็องนิมซา
    description: วัดใจกลางราชธานีแพ็กเจสูญไปแล้ว แต่เจดีย์ห้าชั้นยังตั้งอยู่ที่เดิมมาราวสิบสี่ศตวรรษ ช่างถ่ายทอดวิธีสร้างงานไม้ลงในหิน สังเกตเสาที่มุมและหลังคาบางกว้างซึ่งปลายเชิดขึ้นเหมือนชายคา หากมองชั้นล่างสุดใกล้ ๆ จะเห็นอักษรเลือนราง นั่นคือจารึกชัยชนะของซูติ้งฟาง แม่ทัพถังผู้พิชิตแพ็กเจใน ค.ศ. 660 ชื่อช็องนิมซามาจากกระเบื้องที่ทำขึ้นใน ค.ศ. 1028 ส่วนชื่อวัดในสมัยแพ็กเจไม่มีใครทราบ
  id:
    name: Pagoda dan Situs Kuil Jeongnimsa
    description: 'Kuil di jantung ibu kota Baekje telah lenyap, tetapi pagoda lima tingkatnya bertahan di sini sekitar empat belas abad. Pembangunnya memindahkan teknik kayu ke batu: perhatikan tiang sudut serta atap tipis dan lebar yang ujungnya sedikit terangkat. Pada tingkat terbawah tampak tulisan samar. Itulah prasasti kemenangan Su Dingfang, jenderal Tang yang menaklukkan Baekje pada 660. Nama Jeongnimsa berasal dari genting bertahun 1028; namanya pada masa Baekje tidak diketahui.'
