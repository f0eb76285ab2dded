id: tour-2033464
region: jeonnam
lat: 34.668313
lng: 126.933989
address: 전남 장흥군 장흥읍 우드랜드길 180
importance: 2
category: nature
placeType: forest
isTop100: true
texts:
  ko:
    name: 정남진 편백숲 우드랜드
    description: 장흥은 서울 광화문에서 정남쪽에 있다 하여 정남진이라는 별칭을 얻었습니다. 그 억불산 자락에 40년 넘게 자란 편백나무가 곧은 줄기를 빽빽이 세우고 있습니다. 레몬을 닮은 상쾌한 향 때문에 한국인들이 삼림욕에 즐겨 찾는 나무입니다. 떨어진 잎을 뒤집어 보면 비늘 같은 잎 사이로 가는 흰 무늬가 보입니다. 목재문화전시관에서 나무의 쓰임을 살펴본 뒤, 계단 없이 정상까지 이어지는 나무 데크 길을 천천히 걸어 보시기 바랍니다.
  en:
    name: Jeongnamjin Cypress Forest Woodland
    description: Jangheung calls itself Jeongnamjin, the port due south, because it lies directly below Seoul's Gwanghwamun Gate on the map. Here on Mount Eokbulsan, hinoki cypresses more than forty years old stand in close, straight ranks. Their fresh, lemony scent makes them a Korean favourite for forest bathing. Turn over a fallen sprig to find fine white markings between the scale-like leaves. After the exhibition hall on wood and its uses, take the boardwalk, which winds to the summit without any steps.
  ja:
    name: 正南津ヒノキの森ウッドランド
    description: 長興はソウルの光化門の真南にあることから、正南津と呼ばれています。その億仏山のふもとに、樹齢40年を超えるヒノキがまっすぐな幹をびっしりと並べています。レモンに似たさわやかな香りから、韓国でも森林浴に好まれる木です。落ちた葉を裏返すと、うろこ状の葉の間に細い白い模様が見つかります。木材文化展示館で木の使われ方を知ったら、階段なしで山頂まで続く木道をゆっくり歩いてみてください。
  zh-Hans:
    name: 正南津扁柏森林乐园
    description: 长兴位于首尔光化门的正南方，因此有正南津之称。在这里的亿佛山山麓，树龄四十多年的扁柏挺着笔直的树干，密密成林。扁柏有一股近似柠檬的清香，是韩国人享受森林浴时格外喜爱的树种。捡起一枝落叶翻过来，可以看到鳞片状的叶子之间有细细的白纹。在木材文化展示馆了解木头的用途之后，请沿着木栈道慢慢走，它一级台阶也没有，一直通到山顶。
  es:
    name: Bosque de Cipreses Woodland de Jeongnamjin
    description: Jangheung se hace llamar Jeongnamjin, el puerto justo al sur, porque en el mapa queda en línea con la puerta Gwanghwamun de Seúl. Aquí, en el monte Eokbulsan, cipreses hinoki de más de cuarenta años crecen rectos y apretados. Su fresco aroma a limón los hace favoritos de los coreanos para los baños de bosque. Dé la vuelta a una ramita caída y verá finas marcas blancas entre las hojas escamosas. Tras la exposición sobre la madera y sus usos, tome la pasarela, que sube a la cima sin un solo escalón.
  pt:
    name: Floresta de Ciprestes Woodland de Jeongnamjin
    description: Jangheung se apresenta como Jeongnamjin, o porto exatamente ao sul, porque no mapa fica alinhada com o portão Gwanghwamun, em Seul. Aqui no monte Eokbulsan, ciprestes hinoki de mais de quarenta anos crescem retos e cerrados. O aroma fresco, que lembra limão, faz deles os favoritos dos coreanos para banhos de floresta. Vire um raminho caído e verá finas marcas brancas entre as folhas escamosas. Depois da exposição sobre a madeira e seus usos, siga a passarela, que sobe até o cume sem um único degrau.
  vi:
    name: Rừng bách Woodland Jeongnamjin
    description: Jangheung có biệt danh Jeongnamjin, bến chính nam, vì nằm thẳng phía nam cổng Gwanghwamun ở Seoul. Trên núi Eokbulsan này, những cây bách hinoki hơn bốn mươi tuổi đứng thẳng tắp, san sát nhau. Hương tươi mát giống chanh khiến loài cây được người Hàn ưa chuộng khi tắm rừng. Lật một nhành lá rụng, bạn sẽ thấy các vệt trắng mảnh giữa những chiếc lá hình vảy. Sau khi xem nhà trưng bày về gỗ và công dụng của gỗ, hãy theo đường ván uốn lên tận đỉnh mà không có bậc thang nào.
  th:
    name: ป่าสนฮิโนกิวูดแลนด์ชองนัมจิน
    description: ชังฮึงมีฉายาว่าชองนัมจิน หรือท่าทิศใต้แท้ เพราะอยู่ทางใต้ของประตูควังฮวามุนในกรุงโซลพอดี บนเขาอ็อกบุลซานแห่งนี้ สนฮิโนกิอายุกว่าสี่สิบปียืนต้นตรงเรียงกันแน่น กลิ่นสดชื่นคล้ายมะนาวทำให้ชาวเกาหลีนิยมมาอาบป่า ลองพลิกกิ่งที่ร่วงดู จะเห็นลายสีขาวเส้นเล็กระหว่างใบที่เป็นเกล็ด หลังชมอาคารนิทรรศการเรื่องไม้และการใช้ประโยชน์แล้ว ให้เดินตามทางไม้ซึ่งคดเคี้ยวขึ้นถึงยอดเขาโดยไม่มีขั้นบันไดเลย
  id:
    name: Hutan Hinoki Woodland Jeongnamjin
    description: Jangheung berjuluk Jeongnamjin, pelabuhan tepat di selatan, karena pada peta letaknya segaris dengan Gerbang Gwanghwamun di Seoul. Di Gunung Eokbulsan ini, pohon hinoki berusia lebih dari empat puluh tahun berdiri lurus dan rapat. Aromanya yang segar seperti lemon membuatnya digemari orang Korea untuk mandi hutan. Baliklah ranting yang gugur untuk melihat garis putih halus di antara daunnya yang bersisik. Setelah pameran tentang kayu dan kegunaannya, ikuti titian kayu yang berkelok hingga puncak tanpa satu pun anak tangga.
