id: tour-317503
region: gyeongbuk
lat: 35.840769
lng: 129.233669
address: 경상북도 경주시 분황로 94-11
importance: 2
category: history
placeType: temple
designation: historic-site
era: silla
worldHeritageId: 976
texts:
  ko:
    name: 분황사
    description: '634년 선덕여왕 때 세운 분황사에는 신라에서 가장 오래된 석탑이 남아 있습니다. 벽돌탑처럼 보이지만, 가까이 가면 검은 돌을 하나하나 벽돌 모양으로 다듬어 쌓은 것임을 알 수 있습니다. 본래는 일곱 층이나 아홉 층이었을 것으로 보며 지금은 세 층만 남았습니다. 네 문마다 금강역사가 서 있고 모서리에는 돌사자가 앉아 있습니다. 불교를 평범한 백성에게 전한 원효 스님도 이 절에 머물며 글을 썼습니다. 탑 뒤편의 팔각 돌우물도 신라 때의 것입니다.'
  en:
    name: Bunhwangsa Temple
    description: Founded in 634 under Queen Seondeok, Bunhwangsa has the oldest surviving pagoda of Silla. It looks like brick, but step closer and you will see that every piece is dark stone cut to brick size. Only three of perhaps seven or nine storeys remain. Muscular guardians flank each of the four doorways, and stone lions sit at the corners. The monk Wonhyo, who brought Buddhism to ordinary people, lived and wrote here. Behind the pagoda, an octagonal stone well also survives from Silla times.
  ja:
    name: 芬皇寺
    description: 善徳女王の時代の634年に建てられた芬皇寺には、新羅で最も古い石塔が残っています。れんがの塔に見えますが、近づくと、黒い石を一つずつれんがの形に切って積んだものだと分かります。もとは七層か九層だったとされ、今は三層だけです。四つの入口の両脇には金剛力士が立ち、四隅には石の獅子が座っています。仏教を庶民に広めた僧、元暁もここに住んで著述をしました。塔の裏の八角形の石井戸も新羅時代のものです。
  zh-Hans:
    name: 芬皇寺
    description: 芬皇寺建于634年善德女王在位时，寺内保存着新罗现存最古老的石塔。它看上去像砖塔，走近才会发现，每一块都是切成砖形的深色石头。原塔可能有七层或九层，如今只剩三层。四面塔门两侧立着健壮的金刚力士，四角蹲着石狮。把佛教带给平民百姓的元晓大师曾在此居住、著述。塔后那口八角形石井，也是新罗时期的遗物。
  es:
    name: Templo Bunhwangsa
    description: Fundado en 634 bajo la reina Seondeok, Bunhwangsa conserva la pagoda más antigua de Silla. Parece de ladrillo, pero al acercarse verá que cada pieza es una piedra oscura cortada a esa medida. De sus siete o nueve pisos probables solo quedan tres. Musculosos guardianes flanquean las cuatro puertas, y en las esquinas se sientan leones de piedra. Aquí vivió y escribió el monje Wonhyo, que llevó el budismo a la gente común. Detrás de la pagoda, un pozo octogonal de piedra data también de tiempos de Silla.
  pt:
    name: Templo Bunhwangsa
    description: Fundado em 634 sob a rainha Seondeok, Bunhwangsa conserva o pagode mais antigo de Silla. Parece de tijolo, mas de perto você verá que cada peça é uma pedra escura cortada nesse formato. Dos prováveis sete ou nove andares, restam apenas três. Guardiões musculosos ladeiam as quatro portas, e leões de pedra se sentam nos cantos. Aqui viveu e escreveu o monge Wonhyo, que levou o budismo às pessoas comuns. Atrás do pagode, um poço octogonal de pedra também vem dos tempos de Silla.
  vi:
    name: Chùa Bunhwangsa
    description: Được lập năm 634 dưới thời nữ vương Seondeok, Bunhwangsa còn giữ ngọn tháp cổ nhất của Silla. Tháp trông như xây bằng gạch, nhưng lại gần bạn sẽ thấy từng viên đều là đá sẫm màu đẽo theo cỡ gạch. Vốn có thể cao bảy hoặc chín tầng, nay tháp chỉ còn ba. Các lực sĩ vạm vỡ canh hai bên bốn cửa, và sư tử đá ngồi ở các góc. Sư Wonhyo, người đưa Phật giáo đến với thường dân, từng sống và viết sách tại đây. Giếng đá bát giác sau tháp cũng có từ thời Silla.
  th:
    name: วัดพุนฮวังซา
    description: วัดพุนฮวังซาสร้างใน ค.ศ. 634 สมัยราชินีซอนด็อก และมีเจดีย์เก่าแก่ที่สุดของชิลลาที่ยังเหลืออยู่ องค์เจดีย์ดูเหมือนก่ออิฐ แต่เมื่อเข้าใกล้จะเห็นว่าทุกก้อนเป็นหินสีเข้มที่ตัดเท่าอิฐ เดิมอาจมีเจ็ดหรือเก้าชั้น ปัจจุบันเหลือสามชั้น ประตูทั้งสี่มีทวารบาลร่างกำยำขนาบ และมีสิงโตหินนั่งตามมุม พระวอนฮโยผู้นำพุทธศาสนาสู่สามัญชนเคยพำนักและเขียนตำราที่นี่ บ่อน้ำหินแปดเหลี่ยมหลังเจดีย์ก็เป็นของสมัยชิลลา
  id:
    name: Kuil Bunhwangsa
    description: Didirikan pada 634 semasa Ratu Seondeok, Bunhwangsa memiliki pagoda Silla tertua yang masih ada. Tampaknya terbuat dari bata, tetapi dari dekat terlihat bahwa setiap keping adalah batu gelap yang dipotong seukuran bata. Dari kemungkinan tujuh atau sembilan tingkat, hanya tiga yang tersisa. Penjaga berotot mengapit keempat pintunya, dan singa batu duduk di sudut-sudutnya. Biksu Wonhyo, yang membawa agama Buddha kepada rakyat biasa, pernah tinggal dan menulis di sini. Sumur batu segi delapan di belakang pagoda juga peninggalan Silla.
