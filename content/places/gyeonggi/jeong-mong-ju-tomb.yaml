id: tour-2732201
region: gyeonggi
lat: 37.337912
lng: 127.179454
address: 경기도 용인시 처인구 모현읍 능곡로 45
importance: 2
category: history
placeType: tomb
designation: provincial-heritage
era: goryeo
texts:
  ko:
    name: 정몽주 선생 묘
    description: 고려의 학자이자 재상인 정몽주는 새 왕조를 세우는 데 끝내 반대하다 1392년 개성 선죽교에서 살해되었습니다. 그를 죽인 조선은 뒷날 그를 충절의 본보기로 받들었습니다. 전설에 따르면 1406년 고향 영천으로 묘를 옮기던 길에 행렬의 깃발이 바람에 날려 이 언덕에 떨어져, 여기에 무덤을 썼다고 합니다. 1517년에 세운 묘비를 살펴보십시오. 두 왕조를 섬기지 않은 뜻을 존중해 고려의 벼슬만 새겼습니다.
  en:
    name: Tomb of Jeong Mong-ju
    description: The scholar and minister Jeong Mong-ju refused to abandon Goryeo for a new dynasty and was killed on a bridge in Gaeseong in 1392. Joseon, whose founders removed him, later held him up as the model of loyalty. The story goes that when his coffin was being moved to his home town in 1406, the funeral banner blew away and landed on this hill. Look at the gravestone of 1517, which gives only his Goryeo title, because he would not serve two dynasties.
  ja:
    name: 鄭夢周の墓
    description: 高麗の学者で宰相の鄭夢周は、新王朝の樹立に最後まで反対し、1392年に開城の善竹橋で殺害されました。彼を除いた朝鮮王朝は、のちに彼を忠節の手本としてたたえます。言い伝えでは、1406年に故郷へ改葬する途中、葬列の旗が風に飛ばされてこの丘に落ちたため、ここに墓を築いたといいます。1517年に建てられた墓碑をご覧ください。二つの王朝に仕えなかった志を重んじ、高麗の官職だけが刻まれています。
  zh-Hans:
    name: 郑梦周墓
    description: 高丽学者、宰相郑梦周始终反对另立新朝，1392年在开城善竹桥遇害。除掉他的朝鲜王朝，后来却把他奉为忠节的典范。相传1406年迁葬回乡途中，队伍前的铭旌被风吹起，落在这座山坡上，于是便葬在了这里。请看1517年所立的墓碑，为尊重他不事二朝的心志，碑上只刻了高丽的官职。
  es:
    name: Tumba de Jeong Mong-ju
    description: El erudito y ministro Jeong Mong-ju se negó a abandonar Goryeo por una nueva dinastía y fue asesinado en un puente de Gaeseong en 1392. Joseon, cuyos fundadores lo eliminaron, lo ensalzó después como modelo de lealtad. Se cuenta que en 1406, cuando trasladaban el féretro a su tierra natal, el estandarte fúnebre salió volando y cayó en esta colina. Observe la lápida de 1517, que solo recoge su cargo de Goryeo, porque no quiso servir a dos dinastías.
  pt:
    name: Túmulo de Jeong Mong-ju
    description: O erudito e ministro Jeong Mong-ju recusou-se a trocar Goryeo por uma nova dinastia e foi assassinado numa ponte de Gaeseong em 1392. Joseon, cujos fundadores o eliminaram, mais tarde o exaltou como modelo de lealdade. Conta-se que em 1406, quando o caixão era levado à sua terra natal, o estandarte fúnebre voou com o vento e caiu nesta colina. Observe a lápide de 1517, que traz apenas seu cargo de Goryeo, pois ele não quis servir a duas dinastias.
  vi:
    name: Mộ Jeong Mong-ju
    description: Học giả kiêm tể tướng Jeong Mong-ju quyết không bỏ Goryeo để theo triều đại mới và bị sát hại trên một cây cầu ở Gaeseong năm 1392. Triều Joseon, do chính những người trừ khử ông lập nên, về sau lại tôn ông là tấm gương trung nghĩa. Tương truyền năm 1406, khi linh cữu được dời về quê, lá cờ tang bị gió cuốn rơi xuống ngọn đồi này. Hãy xem tấm bia dựng năm 1517, chỉ ghi chức quan thời Goryeo vì ông không thờ hai triều.
  th:
    name: สุสานชองมงจู
    description: ชองมงจู ปราชญ์และเสนาบดี ไม่ยอมละทิ้งโครยอไปเข้ากับราชวงศ์ใหม่ และถูกสังหารบนสะพานในแคซองเมื่อ ค.ศ. 1392 ราชวงศ์โชซอนซึ่งผู้ก่อตั้งเป็นฝ่ายกำจัดเขากลับยกย่องเขาเป็นแบบอย่างความภักดีในภายหลัง เล่ากันว่าขณะย้ายโลงกลับบ้านเกิดใน ค.ศ. 1406 ธงนำขบวนศพปลิวมาตกที่เนินแห่งนี้ ลองดูป้ายหลุมศพจาก ค.ศ. 1517 ซึ่งจารึกเพียงตำแหน่งสมัยโครยอ เพราะเขาไม่ยอมรับใช้สองราชวงศ์
  id:
    name: Makam Jeong Mong-ju
    description: Cendekiawan dan menteri Jeong Mong-ju menolak meninggalkan Goryeo demi dinasti baru dan dibunuh di sebuah jembatan di Gaeseong pada 1392. Joseon, yang para pendirinya menyingkirkannya, kelak menjunjungnya sebagai teladan kesetiaan. Konon, ketika petinya dipindahkan ke kampung halaman pada 1406, panji pemakaman terbang tertiup angin dan jatuh di bukit ini. Perhatikan nisan dari tahun 1517, yang hanya mencantumkan jabatannya di Goryeo karena ia tidak mau mengabdi kepada dua dinasti.
