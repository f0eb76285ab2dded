- id: 1383-bou-dies
  year: 1383
  calendar: gregorian
  lunarDate: { year: 1382, month: 12, day: 24 }
  placeIds: [tour-127220]
  source:
    dataset: kowiki-article
    reference: 보우 (고려)
  texts:
    ko:
      title: 태고 보우 입적
      summary: 여러 갈래의 선종을 하나로 모으려 한 고려의 국사 보우가 입적했습니다. 그가 머물며 수행한 북한산 태고사에는 사리를 모신 탑과 생애를 적은 비가 남아 있습니다.
    en:
      title: The Seon master Bou dies
      summary: Bou, the national preceptor of Goryeo who worked to unite the country's rival meditation schools, died. At Taegosa Temple, his former retreat high in Bukhansan National Park, a stupa holds his relics and a stele records his life.
    ja:
      title: 太古普愚が入寂
      summary: 分かれていた禅宗の諸派をまとめようとした高麗の国師、普愚が入寂しました。修行した北漢山の太古寺には、舎利を納めた塔と生涯を記した碑が残っています。
    zh-Hans:
      title: 太古普愚圆寂
      summary: 致力于统合禅宗各派的高丽国师普愚圆寂。在他曾经修行的北汉山太古寺，至今留有供奉舍利的塔和记述其生平的碑。
    es:
      title: Muere el maestro seon Bou
      summary: Murió Bou, el preceptor nacional de Goryeo que trató de unir las escuelas de meditación rivales del país. En el Templo Taegosa, su antiguo retiro en el Parque Nacional Bukhansan, una estupa guarda sus reliquias y una estela narra su vida.
    pt:
      title: Morre o mestre seon Bou
      summary: Morreu Bou, o preceptor nacional de Goryeo que buscou unir as escolas rivais de meditação do país. No Templo Taegosa, seu antigo retiro no Parque Nacional Bukhansan, uma estupa guarda suas relíquias e uma estela narra sua vida.
    vi:
      title: Thiền sư Bou viên tịch
      summary: Bou, vị quốc sư Goryeo nỗ lực hợp nhất các phái thiền trong nước, viên tịch. Tại Chùa Taegosa trên núi Bukhansan, nơi ngài từng tu hành, vẫn còn tháp xá lợi và tấm bia ghi lại cuộc đời ngài.
    th:
      title: พระโพอูมรณภาพ
      summary: พระโพอู ราชครูแห่งโครยอผู้พยายามรวมสำนักเซนต่าง ๆ เป็นหนึ่งเดียว มรณภาพ ที่วัดแทโกซาในอุทยานแห่งชาติพูคันซันซึ่งท่านเคยบำเพ็ญเพียร ยังมีสถูปบรรจุอัฐิธาตุและศิลาจารึกประวัติของท่าน
    id:
      title: Guru Seon Bou wafat
      summary: Bou, guru negara Goryeo yang berupaya menyatukan aliran-aliran meditasi di negerinya, wafat. Di Kuil Taegosa, bekas pertapaannya di Taman Nasional Bukhansan, sebuah stupa menyimpan reliknya dan sebuah prasasti mencatat riwayatnya.
